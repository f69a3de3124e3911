import type { TargetType } from '../api/content';
import type { Ground } from '../rules/moderation';
import type { Messages, Phrase } from './phrase';

export const TARGET_NAMES = {
  video: { en: 'Video', ar: 'فيديو' },
  comment: { en: 'Comment', ar: 'تعليق' },
  listing: { en: 'Listing', ar: 'إعلان في السوق' },
  job: { en: 'Job post', ar: 'إعلان عمل' },
  project: { en: 'Project', ar: 'مشروع' },
  group: { en: 'Group', ar: 'مجموعة' },
  event: { en: 'Event', ar: 'فعالية' },
  poll: { en: 'Question or poll', ar: 'سؤال أو استطلاع' },
  answer: { en: 'Answer', ar: 'إجابة' },
  message: { en: 'Message', ar: 'رسالة' },
  profile: { en: 'Account', ar: 'حساب' },
  introduction: { en: 'Profile photo or bio', ar: 'صورة شخصية أو نبذة' },
  driver: { en: 'Driver account', ar: 'حساب سائق' },
} satisfies Record<TargetType, Phrase>;

export const GROUND_NAMES = {
  spam: { en: 'Spam', ar: 'محتوى مزعج' },
  abuse: { en: 'Abuse or harassment', ar: 'إساءة أو مضايقة' },
  fraud: { en: 'Scam or fraud', ar: 'نصب أو احتيال' },
  hate: { en: 'Hate speech', ar: 'خطاب كراهية' },
  sexual: { en: 'Indecent content', ar: 'محتوى مخلّ بالآداب' },
  violence: { en: 'Violence or danger', ar: 'عنف أو خطر' },
  child_safety: { en: 'Harm to a child', ar: 'إيذاء طفل' },
  misleading: { en: 'False information', ar: 'معلومات مضللة' },
  privacy: { en: 'Breach of privacy', ar: 'انتهاك الخصوصية' },
  other: { en: 'Something else', ar: 'سبب آخر' },
  same_file: { en: 'Copy of something taken down', ar: 'نسخة من محتوى حُجب سابقًا' },
  word_list: { en: 'Word list', ar: 'قائمة الكلمات' },
} satisfies Record<Ground, Phrase>;

export const moderationMessages = {
  refusals: {
    banned: {
      status: 403,
      en: 'This account is banned from posting. You can appeal in Settings.',
      ar: 'هذا الحساب محظور من النشر. يمكنك الاعتراض من الإعدادات.',
    },
    own_content: {
      status: 403,
      en: 'You cannot report yourself or what you posted.',
      ar: 'لا يمكنك الإبلاغ عن نفسك أو عمّا نشرته.',
    },
    already_appealed: {
      status: 409,
      en: 'You have already appealed this decision.',
      ar: 'سبق أن اعترضت على هذا القرار.',
    },
  },
  causes: {
    block_self: { en: 'You cannot block yourself.', ar: 'لا يمكنك حظر نفسك.' },
    word_listed: { en: 'This is already on the list.', ar: 'هذه الكلمة موجودة في القائمة.' },
    word_empty: { en: 'Enter letters or digits.', ar: 'أدخل حروفًا أو أرقامًا.' },
  },
  notices: {
    content_hidden: {
      en: 'Something you posted is hidden until our team reviews it.',
      ar: 'أُخفي أحد منشوراتك مؤقتًا إلى أن يراجعه فريقنا.',
    },
    content_removed: {
      en: 'Something you posted was removed, and you can appeal. Reason: {{reason}}',
      ar: 'أُزيل أحد منشوراتك، ويمكنك الاعتراض. السبب: {{reason}}',
    },
    content_restored: {
      en: 'We reviewed what you posted and restored it. Reason: {{reason}}',
      ar: 'راجعنا منشورك وأعدنا نشره. السبب: {{reason}}',
    },
    account_restricted: {
      en: 'We restricted your account, and you can appeal. Reason: {{reason}}',
      ar: 'قيّدنا حسابك، ويمكنك الاعتراض. السبب: {{reason}}',
    },
    restriction_lifted: {
      en: 'We lifted the restriction on your account. Reason: {{reason}}',
      ar: 'رفعنا القيد عن حسابك. السبب: {{reason}}',
    },
    number_banned: {
      en: 'An earlier account on this number was banned from posting. If it was not yours, appeal.',
      ar: 'حُظر من النشر حساب سابق على هذا الرقم. إن لم يكن حسابك فقدّم اعتراضًا.',
    },
    appeal_rejected: {
      en: 'We reviewed your appeal, and the decision stands. Reason: {{reason}}',
      ar: 'راجعنا اعتراضك وبقي القرار قائمًا. السبب: {{reason}}',
    },
    posting_suspended: {
      en: 'After repeated removals, your posting is paused until {{until, when}}.',
      ar: 'أُوقف النشر لحسابك حتى {{until, when}} بسبب تكرار المخالفات.',
    },
    posting_resumed: { en: 'You can post again.', ar: 'يمكنك النشر من جديد.' },
    report_upheld: {
      en: 'Thank you for your report. We reviewed it and took action.',
      ar: 'شكرًا على بلاغك. راجعناه واتخذنا الإجراء اللازم.',
    },
    report_dismissed: {
      en: 'Thank you for your report. We reviewed it and found no breach of the rules.',
      ar: 'شكرًا على بلاغك. راجعناه ولم نجد مخالفة للقواعد.',
    },
  },
} satisfies Messages;
