import type { Strings } from '@lcs/client/translations';
import { GROUND_NAMES, TARGET_NAMES } from '@lcs/contracts/messages/moderation';

export const moderation = {
  targets: TARGET_NAMES,
  reasons: GROUND_NAMES,
  whatIsWrong: { en: 'What is wrong?', ar: 'ما المشكلة؟' },
  anonymous: {
    en: 'We never say who reported.',
    ar: 'لا نكشف هوية المبلِّغ أبدًا.',
  },
  staffWillRead: {
    en: 'Our team will read this message and the {{lines}} before it, and no more of the chat.',
    ar: 'سيقرأ فريقنا هذه الرسالة و{{lines}} رسائل قبلها، ولن يطّلع على بقية المحادثة.',
  },
  note: { en: 'Details (optional)', ar: 'تفاصيل (اختياري)' },
  sendReport: { en: 'Send report', ar: 'إرسال البلاغ' },
  reported: {
    en: 'Report sent. We will tell you the outcome.',
    ar: 'وصلنا بلاغك، وسنخبرك بالنتيجة.',
  },
  alreadyReported: { en: 'You have already reported this.', ar: 'سبق أن أبلغت عن هذا.' },

  decisions: { en: 'Content decisions', ar: 'قرارات بشأن محتواي' },
  noDecisions: { en: 'No decisions', ar: 'لا توجد قرارات' },
  noDecisionsHelp: {
    en: 'If something of yours is ever removed, you will find the reason here and can appeal within {{days}} days.',
    ar: 'إن أُزيل شيء من محتواك فستجد السبب هنا، ويمكنك الاعتراض خلال {{days}} يومًا.',
  },
  ownPost: {
    hidden: {
      en: 'Only you can see this until our team reviews it.',
      ar: 'لا يرى هذا المحتوى غيرك إلى أن يراجعه فريقنا.',
    },
    removed: {
      en: 'Our team removed this. Only you can see it.',
      ar: 'أزال فريقنا هذا المحتوى، ولا يراه غيرك.',
    },
  },
  standing: {
    clear: { en: 'Your account is in good standing', ar: 'سجلّ حسابك سليم' },
    warned: { en: 'Your account has strikes', ar: 'على حسابك مخالفات' },
    suspended: { en: 'Your posting is paused', ar: 'النشر موقوف مؤقتًا' },
    banned: { en: 'Your account is banned from posting', ar: 'حسابك محظور من النشر' },
  },
  strikes: { en: 'Strikes: {{strikes}} of {{most}}', ar: 'المخالفات: {{strikes}} من {{most}}' },
  strikesPast: { en: 'Strikes: {{strikes}}', ar: 'المخالفات: {{strikes}}' },
  strikeRule: {
    en: '{{strikes}} removals within {{window}} days pause your posting for {{days}} days. A reversed removal does not count.',
    ar: '{{strikes}} مخالفات خلال {{window}} يومًا توقف النشر {{days}} أيام. لا تُحتسب المخالفة إذا أُلغي قرارها.',
  },
  stillOpen: {
    en: "Your wallet, the ambulance and the Qur'an stay open to you.",
    ar: 'تبقى المحفظة والإسعاف والمصحف متاحة لك.',
  },
  waitsForReview: {
    en: 'Hidden until our team reviews it',
    ar: 'مخفي إلى أن يراجعه فريقنا',
  },
  outcome: {
    removed: { en: 'Removed', ar: 'أُزيل' },
    restored: { en: 'Restored', ar: 'أُعيد نشره' },
    cleared: { en: 'No breach', ar: 'لا مخالفة' },
    warned: { en: 'Warned', ar: 'تنبيه' },
    withdrawn: { en: 'Withdrawn', ar: 'أُلغي' },
    restricted: { en: 'Restricted', ar: 'مقيَّد' },
    lifted: { en: 'Restriction lifted', ar: 'رُفع القيد' },
    appealed: { en: 'Under appeal', ar: 'قيد الاعتراض' },
    reversed: { en: 'Decision reversed', ar: 'أُلغي القرار' },
  },
  reason: { en: 'Reason', ar: 'السبب' },
  until: { en: 'Until', ar: 'حتى' },
  staysDeleted: {
    en: 'It was deleted, so it does not come back.',
    ar: 'حُذف هذا المحتوى، فلن يعود.',
  },
  countsAsStrike: { en: 'Counts as a strike', ar: 'تُحتسب مخالفة' },
  view: { en: 'View', ar: 'عرض' },
  appeal: { en: 'Appeal', ar: 'اعتراض' },
  yourAppeal: { en: 'Your appeal', ar: 'اعتراضك' },
  appealWhy: { en: 'Why is the decision wrong?', ar: 'لماذا ترى أن القرار خاطئ؟' },
  appealHint: {
    en: 'You can appeal once. Only a different member of our team can turn it down.',
    ar: 'يمكنك الاعتراض مرة واحدة، ولا يُرفض اعتراضك إلا بمراجعة موظف آخر.',
  },
  sendAppeal: { en: 'Send appeal', ar: 'إرسال الاعتراض' },
  appealSent: {
    en: 'Appeal sent. We will tell you the outcome.',
    ar: 'وصلنا اعتراضك، وسنخبرك بالنتيجة.',
  },
  appealAnswer: {
    granted: { en: 'Appeal granted', ar: 'قُبل الاعتراض' },
    rejected: { en: 'Appeal turned down', ar: 'رُفض الاعتراض' },
  },
} satisfies Strings;
