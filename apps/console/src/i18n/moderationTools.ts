import type { Strings } from '@lcs/client/translations';

/** The moderation page's filters, groups, context and sanctions. */
export const moderationTools = {
  backlog: {
    title: { en: 'Backlog', ar: 'الحالات المتراكمة' },
    cases: { en: 'Open cases', ar: 'حالات مفتوحة' },
    hidden: { en: 'Hidden meanwhile', ar: 'مخفية حتى المراجعة' },
    longest: { en: 'Longest wait', ar: 'أطول انتظار' },
    decided: { en: 'Decided in {{days}} days', ar: 'حُسمت في {{days}} أيام' },
    median: { en: 'Half decided within', ar: 'نصفها حُسم خلال' },
    slow: { en: '9 in 10 decided within', ar: '9 من 10 حُسمت خلال' },
  },
  filters: {
    targetType: { en: 'Kind', ar: 'النوع' },
    ground: { en: 'Ground', ar: 'سبب البلاغ' },
    olderThanHours: { en: 'Waiting more than', ar: 'تنتظر أكثر من' },
    passed: { en: 'Cases', ar: 'الحالات' },
    groupBy: { en: 'Group', ar: 'التجميع' },
  },
  grouping: {
    text: { en: 'By text', ar: 'حسب النص' },
    author: { en: 'By author', ar: 'حسب صاحب المحتوى' },
    none: { en: 'No grouping', ar: 'بلا تجميع' },
  },
  passedToMe: { en: 'Passed to me', ar: 'المحالة إليّ' },
  listed: { en: 'In this list: {{total}}', ar: 'في هذه القائمة: {{total}}' },
  sameText: { en: 'Cases with this text: {{cases}}', ar: 'حالات بالنص نفسه: {{cases}}' },
  sameAuthor: { en: "This author's cases: {{cases}}", ar: 'حالات صاحبه: {{cases}}' },

  reach: {
    title: { en: 'Decide on', ar: 'يشمل القرار' },
    verdict: { en: 'Verdict', ar: 'الحكم' },
    one: { en: 'This item only', ar: 'هذا العنصر فقط' },
    text: { en: 'Every copy of this text ({{posts}})', ar: 'كل نسخ هذا النص ({{posts}})' },
    author: { en: "All this author's cases ({{cases}})", ar: 'كل حالات صاحبه ({{cases}})' },
  },
  textEffect: {
    remove: {
      en: 'Unreported copies go too, and nobody can post these words for {{days}} days. Each author gets one strike.',
      ar: 'تُزال أيضًا النسخ التي لم يُبلَّغ عنها، ويُمنع نشر هذا النص {{days}} يومًا. تُحتسب على كل حساب مخالفة واحدة.',
    },
    restore: {
      en: 'These words will not be queued as a flood for {{days}} days. They can still be reported.',
      ar: 'لن يُحال هذا النص إلى المراجعة لكثرة نشره مدة {{days}} يومًا، ويبقى الإبلاغ عنه ممكنًا.',
    },
  },
  bansAuthors: {
    en: 'Also ban the accounts that posted it ({{authors}})',
    ar: 'احظر أيضًا الحسابات التي نشرته ({{authors}})',
  },
  batches: { en: 'Group decisions', ar: 'القرارات الجماعية' },
  batch: {
    text: { en: 'Copies of one text ({{size}})', ar: 'نسخ نص واحد ({{size}})' },
    author: { en: "One author's cases ({{size}})", ar: 'حالات حساب واحد ({{size}})' },
    everything: {
      en: 'An account and all its posts ({{size}})',
      ar: 'حساب وكل منشوراته ({{size}})',
    },
    undo: { en: 'Undo', ar: 'تراجع' },
    undone: { en: 'Undone', ar: 'أُلغي' },
    undoEffect: {
      en: 'Its items return to how they were, its bans and strikes are lifted, and its cases go back to the queue. Authors are told your reason.',
      ar: 'تعود العناصر كما كانت، ويُرفع ما ترتّب عليه من حظر ومخالفات، وتعود حالاته إلى القائمة. يصل سببك إلى أصحابها.',
    },
  },

  around: {
    video: { en: 'Its video and thread', ar: 'الفيديو وسلسلة التعليقات' },
    chat: { en: 'The lines before it', ar: 'ما سبقها من رسائل' },
    subject: { en: 'This case', ar: 'موضوع الحالة' },
    image: { en: 'With a picture', ar: 'معها صورة' },
    gone: { en: 'No longer shown', ar: 'لم يعد ظاهرًا' },
    noMore: {
      en: 'Staff can read no more of this chat.',
      ar: 'لا يطّلع الموظفون على أكثر من هذا من المحادثة.',
    },
  },
  notesHelp: {
    en: "On all this author's cases. Only staff see them.",
    ar: 'على كل حالات صاحب المحتوى، ولا يراها إلا الموظفون.',
  },
  pass: {
    action: { en: 'Pass it on', ar: 'إحالة إلى زميل' },
    to: { en: 'To', ar: 'إلى' },
    anyone: { en: 'Any colleague', ar: 'أي زميل' },
    why: { en: 'What should they know?', ar: 'ما الذي ينبغي أن يعرفه؟' },
  },
  passedTo: { en: '{{by}} passed this to {{to}}', ar: 'أحالها {{by}} إلى {{to}}' },
  passedOn: { en: '{{by}} passed this on', ar: 'أحالها {{by}} إلى أي زميل' },

  sanction: {
    warning: { en: 'Warn', ar: 'إنذار' },
    suspension: { en: 'Pause posting', ar: 'إيقاف مؤقت' },
  },
  sanctionEffect: {
    warning: {
      en: '{{name}} will read your reason, and can appeal. A warning is no strike and stops nothing.',
      ar: 'سيقرأ {{name}} السبب، ويمكنه الاعتراض. الإنذار لا يُحتسب مخالفة ولا يمنع شيئًا.',
    },
    suspension: {
      en: '{{name}} will not be able to post for this long, and can appeal. Their posts and wallet stay.',
      ar: 'لن يتمكن {{name}} من النشر طوال هذه المدة، ويمكنه الاعتراض. تبقى منشوراته ومحفظته.',
    },
  },
  reverseSanction: {
    remove: { en: 'It is withdrawn, and the person is told.', ar: 'يُلغى، ويُبلَّغ صاحب الحساب.' },
    restore: {
      en: 'It stands again, and the person is told and can appeal.',
      ar: 'يسري من جديد، ويُبلَّغ صاحب الحساب، ويمكنه الاعتراض.',
    },
  },
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    ar: {
      zero: '{{count}} يوم',
      one: 'يوم واحد',
      two: 'يومان',
      few: '{{count}} أيام',
      many: '{{count}} يومًا',
      other: '{{count}} يوم',
    },
  },
  term: { en: 'For', ar: 'المدة' },
  removeEverything: { en: 'Ban and remove everything', ar: 'حظر وإزالة كل منشوراته' },
  removeEverythingEffect: {
    en: '{{name}} is banned, all that they posted in public is removed, and their cases close. Their wallet stays open. You can undo it under Group decisions, except that a project of theirs is refunded for good.',
    ar: 'يُحظر {{name}}، ويُزال كل ما نشره علنًا، وتُغلق حالاته. تبقى محفظته متاحة. يمكنك التراجع من «القرارات الجماعية»، إلا أن أموال مشروعه تُردّ إلى المساهمين نهائيًا.',
  },
} satisfies Strings;
