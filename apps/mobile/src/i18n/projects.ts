import type { Strings } from '@lcs/client/translations';

export const projects = {
  search: { en: 'Search projects', ar: 'ابحث في المشاريع' },
  project: { en: 'Project', ar: 'المشروع' },
  propose: { en: 'Propose a project', ar: 'اقترح مشروعًا' },
  mine: { en: 'My projects', ar: 'مشاريعي' },
  holdings: { en: 'My holdings', ar: 'أسهمي' },
  none: { en: 'No projects yet', ar: 'لا مشاريع بعد' },
  noneHelp: {
    en: 'Propose one, and people can buy shares once it is approved.',
    ar: 'اقترح مشروعًا ليساهم فيه الناس بعد الموافقة عليه.',
  },
  noneMine: { en: 'You have not proposed a project', ar: 'لم تقترح مشروعًا بعد' },
  noHoldings: { en: 'You hold no shares yet', ar: 'لا تملك أسهمًا بعد' },
  noHoldingsHelp: {
    en: 'Subscribe to a project and your shares appear here.',
    ar: 'اكتتب في مشروع لتظهر أسهمك هنا.',
  },
  browse: { en: 'Browse projects', ar: 'تصفّح المشاريع' },
  removedTitle: { en: 'Removed project', ar: 'مشروع مُزال' },
  owner: { en: 'Project owner', ar: 'صاحب المشروع' },
  titleExample: { en: 'e.g. Olive press in Tarhuna', ar: 'مثال: معصرة زيتون في ترهونة' },
  descriptionHint: {
    en: 'What it is, where, what the money buys and what shareholders get.',
    ar: 'فكرة المشروع ومكانه، وأوجه صرف المال، وما يعود على المساهمين.',
  },
  proposalTerms: {
    en: 'Staff review each proposal. You get the money only if every share sells in time and your account is verified.',
    ar: 'تراجع الإدارة كل مقترح. لا يُصرف لك التمويل إلا إذا بيعت كل الأسهم قبل موعد الإغلاق وكان حسابك موثّقًا.',
  },
  withdraw: { en: 'Withdraw this proposal?', ar: 'سحب هذا المقترح؟' },
  withdrawWarning: { en: 'It is deleted for good.', ar: 'يُحذف المقترح نهائيًا.' },
  sendForReview: { en: 'Send for review', ar: 'أرسل للمراجعة' },
  funding: { en: 'Funding', ar: 'التمويل' },
  progress: { en: '{{percent}}% of {{goal}}', ar: '{{percent}}% من {{goal}}' },
  goal: { en: 'Funding goal', ar: 'التمويل المطلوب' },
  sharePrice: { en: 'Share price', ar: 'سعر السهم' },
  priceOverLimit: {
    en: 'A buyer can spend {{unverified, money}} a day, or {{verified, money}} once verified. More shares at a lower price reach more people.',
    ar: 'حدّ المشتري اليومي {{unverified, money}}، أو {{verified, money}} بعد التوثيق. أسهم أكثر بسعر أقل تناسب عددًا أكبر من الناس.',
  },
  perShare: { en: '{{sharePrice, money}} a share', ar: 'السهم {{sharePrice, money}}' },
  shareCount: { en: 'Number of shares', ar: 'عدد الأسهم' },
  sharesLeft: { en: 'Shares left', ar: 'الأسهم المتبقية' },
  leftOf: { en: '{{left}} of {{total}}', ar: '{{left}} من {{total}}' },
  closesAt: { en: 'Closing date', ar: 'موعد الإغلاق' },
  closesOn: { en: 'Closes {{date}}', ar: 'يُغلق {{date}}' },
  youBought: { en: 'You bought', ar: 'اكتتابك' },
  shares: {
    en: { one: '1 share', other: '{{figures}} shares' },
    ar: {
      zero: 'لا أسهم',
      one: 'سهم واحد',
      two: 'سهمان',
      few: '{{figures}} أسهم',
      many: '{{figures}} سهمًا',
      other: '{{figures}} سهم',
    },
  },
  subscribe: { en: 'Subscribe', ar: 'اكتتب' },
  buying: { en: 'Buy shares', ar: 'شراء أسهم' },
  total: { en: 'Total', ar: 'الإجمالي' },
  verifyFirst: {
    en: 'The money is released only to a verified account.',
    ar: 'لا يُصرف التمويل إلا لحساب موثّق.',
  },
  verify: { en: 'Verify', ar: 'وثّق حسابك' },
  holdingStatuses: {
    held: { en: 'In escrow', ar: 'في حساب الضمان' },
    released: { en: 'Invested', ar: 'صُرف للمشروع' },
    refunding: { en: 'Being refunded', ar: 'قيد الإرجاع' },
    refunded: { en: 'Refunded', ar: 'أُعيد المبلغ' },
  },
  noMatchHelp: { en: 'Try other words.', ar: 'جرّب كلمات أخرى.' },
  moneyWhen: {
    hidden: {
      en: 'Meanwhile no shares are sold, and the money stays in escrow.',
      ar: 'حتى ذلك الحين يتوقف الاكتتاب ويبقى المال في حساب الضمان.',
    },
    removed: { en: 'Shareholders are refunded.', ar: 'تُعاد أموال المساهمين.' },
  },
  stages: {
    draft: {
      en: 'Staff are reviewing this proposal. Funding opens once they approve it.',
      ar: 'تراجع الإدارة هذا المقترح، ويُفتح الاكتتاب فور الموافقة عليه.',
    },
    funding: {
      en: 'Share money waits in escrow, and is refunded in full if the project is not funded in time. Profit is not guaranteed.',
      ar: 'تبقى أموال الأسهم في حساب ضمان، وتُعاد كاملة إن لم يكتمل التمويل في موعده. الأرباح غير مضمونة.',
    },
    funded: {
      en: 'Every share is sold. The money stays in escrow until staff release it.',
      ar: 'بيعت كل الأسهم، ويبقى المال في حساب الضمان حتى تصرفه الإدارة.',
    },
    released: { en: 'The money was released to the owner.', ar: 'صُرف التمويل لصاحب المشروع.' },
    hidden: {
      en: 'Staff are reviewing a report about this project. Until then no shares are sold, and the money stays in escrow.',
      ar: 'تراجع الإدارة بلاغًا عن هذا المشروع. حتى ذلك الحين يتوقف الاكتتاب ويبقى المال في حساب الضمان.',
    },
    closed: { en: 'This project has closed.', ar: 'أُغلق هذا المشروع.' },
    rejected: { en: 'Not approved: {{reason}}', ar: 'لم تتم الموافقة: {{reason}}' },
    cancelled: {
      en: 'Cancelled, and shareholders are refunded. Reason: {{reason}}',
      ar: 'أُلغي المشروع وتُعاد أموال المساهمين. السبب: {{reason}}',
    },
    expired: {
      en: 'It was not funded in time. Shareholders are refunded.',
      ar: 'لم يكتمل التمويل في موعده، وتُعاد أموال المساهمين.',
    },
    removed: {
      en: 'This project was removed. Shareholders are refunded.',
      ar: 'أُزيل هذا المشروع، وتُعاد أموال المساهمين.',
    },
  },
} satisfies Strings;
