import type { Strings } from '@lcs/client/translations';
import { GROUND_NAMES, TARGET_NAMES } from '@lcs/contracts/messages/moderation';
import { moderationTools } from './moderationTools';

export const moderation = {
  ...moderationTools,
  targets: TARGET_NAMES,
  grounds: GROUND_NAMES,
  title: { en: 'Moderation', ar: 'مراجعة المحتوى' },
  queue: { en: 'Queue', ar: 'البلاغات' },
  appeals: { en: 'Appeals', ar: 'الاعتراضات' },
  log: { en: 'Decision log', ar: 'سجل القرارات' },
  words: { en: 'Word list', ar: 'قائمة الكلمات' },
  kind: { en: 'Kind', ar: 'النوع' },
  keys: {
    next: { en: 'Next', ar: 'التالي' },
    previous: { en: 'Previous', ar: 'السابق' },
  },

  reportCount: {
    en: { one: '1 report', other: '{{count}} reports' },
    ar: {
      zero: 'لا بلاغات',
      one: 'بلاغ واحد',
      two: 'بلاغان',
      few: '{{count}} بلاغات',
      many: '{{count}} بلاغًا',
      other: '{{count}} بلاغ',
    },
  },
  visibility: {
    live: { en: 'Visible', ar: 'ظاهر' },
    hidden: { en: 'Hidden', ar: 'مخفي' },
    removed: { en: 'Removed', ar: 'أُزيل' },
  },
  noText: { en: 'No text', ar: 'بلا نص' },
  reading: { en: '{{name}} is reading this', ar: 'يراجعها الآن {{name}}' },
  decidedMeanwhile: {
    en: 'This case has just been decided.',
    ar: 'صدر قرار في هذه الحالة للتو.',
  },
  deleted: {
    en: 'This has been deleted, and will not come back. The case stands, with the words as they were reported.',
    ar: 'حُذف هذا المحتوى ولن يعود. تبقى الحالة قائمة مع النص كما أُبلغ عنه.',
  },
  editedTo: { en: 'Since changed to:', ar: 'عُدِّل بعد ذلك إلى:' },
  matchedWords: { en: 'Listed words:', ar: 'كلمات من القائمة:' },
  reveal: { en: 'Show', ar: 'إظهار' },
  blur: { en: 'Blur', ar: 'تمويه' },
  preview: { en: 'Preview', ar: 'معاينة' },
  frames: { en: 'Frames from the whole video', ar: 'لقطات من الفيديو كاملًا' },
  processing: { en: 'The video is still being processed.', ar: 'الفيديو قيد المعالجة.' },
  openDocument: { en: 'Open the document', ar: 'فتح المستند' },

  reports: { en: 'Reports', ar: 'البلاغات الواردة' },
  reporterRecord: {
    en: 'Their reports: {{upheld}} upheld, {{dismissed}} dismissed',
    ar: 'بلاغاته: المقبولة {{upheld}}، المرفوضة {{dismissed}}',
  },
  notCounted: { en: 'Does not count toward hiding', ar: 'لا يُحتسب للإخفاء' },
  outcome: {
    upheld: { en: 'Upheld', ar: 'قُبل' },
    dismissed: { en: 'Dismissed', ar: 'رُفض' },
  },
  author: { en: 'Author', ar: 'صاحب المحتوى' },
  joined: { en: 'Joined {{date}}', ar: 'انضم في {{date}}' },
  strikes: { en: 'Strikes: {{strikes}} of {{most}}', ar: 'المخالفات: {{strikes}} من {{most}}' },
  banned: { en: 'Banned', ar: 'محظور' },
  suspended: { en: 'Paused until {{until, when}}', ar: 'موقوف حتى {{until, when}}' },
  banEffect: {
    en: '{{name}} will not be able to post, and others will not see them. Their wallet stays open.',
    ar: 'لن يتمكن {{name}} من النشر ولن يظهر للآخرين. تبقى محفظته متاحة.',
  },
  cleanRecord: { en: 'No decisions on their other items.', ar: 'لا قرارات على محتواه الآخر.' },
  earlierDecisions: { en: 'Decisions on this item', ar: 'القرارات على هذا العنصر' },
  inherited: { en: 'Ban that came with the number', ar: 'حظر انتقل مع رقم الهاتف' },

  decision: { en: 'Decision', ar: 'القرار' },
  verdict: {
    remove: { en: 'Remove', ar: 'إزالة' },
    restore: { en: 'Restore', ar: 'إعادة النشر' },
    keep: { en: 'Leave it up', ar: 'إبقاء' },
    ban: { en: 'Ban the account', ar: 'حظر الحساب' },
    deactivate: { en: 'Deactivate the driver', ar: 'إيقاف السائق' },
    dismiss: { en: 'Take no action', ar: 'حفظ دون إجراء' },
    reject: { en: 'Turn the appeal down', ar: 'رفض الاعتراض' },
    grant: { en: 'Grant the appeal', ar: 'قبول الاعتراض' },
  },
  made: {
    remove: { en: 'Removed', ar: 'أُزيل' },
    restore: { en: 'Restored', ar: 'أُعيد' },
    keep: { en: 'Left up', ar: 'أُبقي' },
    given: { en: 'Given', ar: 'صدر' },
    lifted: { en: 'Withdrawn', ar: 'أُلغي' },
  },
  reversed: { en: 'Reversed', ar: 'أُلغي القرار' },
  appeal: {
    open: { en: 'Under appeal', ar: 'قيد الاعتراض' },
    granted: { en: 'Appeal granted', ar: 'قُبل الاعتراض' },
    rejected: { en: 'Appeal turned down', ar: 'رُفض الاعتراض' },
  },
  stockReason: { en: 'Ready-made reason', ar: 'سبب جاهز' },
  breaksRules: {
    en: 'It breaks the content rules: {{ground}}.',
    ar: 'يخالف قواعد النشر: {{ground}}.',
  },
  breaksNoRule: { en: 'It breaks no rule.', ar: 'لا يخالف قواعد النشر.' },
  reasonHint: {
    en: 'The author may read this. Never name a reporter.',
    ar: 'قد يقرأ صاحب المحتوى هذا السبب، فلا تذكر اسم أي مبلِّغ.',
  },
  decideAndNext: { en: 'Confirm and go to the next', ar: 'تأكيد والانتقال إلى التالي' },
  authorSays: { en: 'The author says:', ar: 'يقول صاحب المحتوى:' },
  needsColleague: {
    en: 'You made this decision, so only another operator can turn the appeal down.',
    ar: 'أنت صاحب القرار، فلا يرفض الاعتراضَ إلا موظف آخر.',
  },

  item: { en: 'Item', ar: 'العنصر' },
  operator: { en: 'Operator', ar: 'الموظف' },
  noDecisions: { en: 'No decisions yet.', ar: 'لا قرارات بعد.' },
  removeUnreported: { en: 'Remove an unreported item', ar: 'إزالة عنصر لم يُبلَّغ عنه' },
  itemLink: { en: 'Its link or id', ar: 'رابطه أو معرّفه' },
  reverse: { en: 'Reverse', ar: 'إلغاء القرار' },
  reverseEffect: {
    remove: {
      en: 'The item comes back, its strike or restriction is lifted, and its author is told.',
      ar: 'يعود العنصر، وتُرفع المخالفة أو القيد، ويُبلَّغ صاحبه.',
    },
    restore: {
      en: 'The item is removed, and its author is told and can appeal.',
      ar: 'يُزال العنصر، ويُبلَّغ صاحبه، ويمكنه الاعتراض.',
    },
  },

  word: { en: 'Word or phrase', ar: 'كلمة أو عبارة' },
  wordHint: {
    en: 'New text that holds it goes to the queue and stays visible. Spelling variants, vowel marks and attached prefixes all match.',
    ar: 'يُحال النص الجديد الذي يحتويها إلى المراجعة ويبقى ظاهرًا. تُطابَق مع اختلاف الإملاء والتشكيل والحروف المتصلة بأولها.',
  },
  noWords: { en: 'No words here.', ar: 'لا كلمات هنا.' },
} satisfies Strings;
