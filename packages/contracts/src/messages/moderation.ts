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
  warning: { en: 'Warning', ar: 'إنذار' },
  suspension: { en: 'Pause in posting', ar: 'إيقاف مؤقت عن النشر' },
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
  flood: { en: 'Posted by many new accounts', ar: 'نشرته حسابات جديدة كثيرة' },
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
    repeated_text: {
      status: 409,
      en: 'You have just sent these words several times. Write something else, or try again in {{retryAfterSec, wait}}.',
      ar: 'أرسلت هذا النص عدة مرات قبل قليل. اكتب غيره، أو أعد المحاولة بعد {{retryAfterSec, wait}}.',
    },
    removed_text: {
      status: 403,
      en: 'Our team removed these words for breaking the rules, so they cannot be posted.',
      ar: 'أزال فريقنا هذا النص لمخالفته قواعد النشر، فلا يمكن نشره.',
    },
    appeal_closed: {
      status: 409,
      en: 'The time to appeal this decision has passed.',
      ar: 'انتهت مهلة الاعتراض على هذا القرار.',
    },
    already_appealed: {
      status: 409,
      en: 'You have already appealed this decision.',
      ar: 'سبق أن اعترضت على هذا القرار.',
    },
  },
  causes: {
    block_self: { en: 'You cannot block yourself.', ar: 'لا يمكنك حظر نفسك.' },
    not_a_colleague: {
      en: 'Choose a moderator who has no part in this case.',
      ar: 'اختر مشرفًا ليس طرفًا في هذه الحالة.',
    },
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
    content_cleared: {
      en: 'We reviewed what you posted, and it does not count against you. It has been deleted, so it does not come back. Reason: {{reason}}',
      ar: 'راجعنا منشورك ولن يُحتسب عليك مخالفة، لكنه حُذف فلن يعود. السبب: {{reason}}',
    },
    account_warned: {
      en: 'You have a warning from our team, and you can appeal. Reason: {{reason}}',
      ar: 'وجّه إليك فريقنا إنذارًا، ويمكنك الاعتراض. السبب: {{reason}}',
    },
    account_suspended: {
      en: 'We paused your posting until {{until, when}}, and you can appeal. Reason: {{reason}}',
      ar: 'أوقفنا النشر لحسابك حتى {{until, when}}، ويمكنك الاعتراض. السبب: {{reason}}',
    },
    account_cleared_out: {
      en: 'We banned your account from posting and removed your posts. You can appeal. Reason: {{reason}}',
      ar: 'حظرنا حسابك من النشر وأزلنا منشوراتك، ويمكنك الاعتراض. السبب: {{reason}}',
    },
    decision_withdrawn: {
      en: 'We withdrew a decision about you or your posts. Reason: {{reason}}',
      ar: 'تراجعنا عن قرار يخصّك أو يخصّ منشوراتك. السبب: {{reason}}',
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
