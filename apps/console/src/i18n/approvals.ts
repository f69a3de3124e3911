import type { Strings } from '@lcs/client/translations';

export const approvals = {
  title: { en: 'Approvals', ar: 'الموافقات' },
  help: {
    en: 'Whatever needs two operators waits here. Nothing happens until the second one approves.',
    ar: 'ينتظر هنا كل ما يحتاج إلى موظفَين، ولا يُنفَّذ شيء قبل موافقة الثاني.',
  },
  views: {
    for_me: { en: 'Waiting for me', ar: 'بانتظاري' },
    mine: { en: 'Proposed by me', ar: 'اقتراحاتي' },
    decided: { en: 'Decided', ar: 'المنتهية' },
  },
  none: {
    mine: { en: 'Nothing that you proposed is waiting.', ar: 'لا اقتراح لك قيد الانتظار.' },
    decided: { en: 'Nothing was decided in these days.', ar: 'لا قرارات في هذه المدة.' },
  },
  what: { en: 'Proposal', ar: 'الاقتراح' },
  proposer: { en: 'Proposed by', ar: 'صاحب الاقتراح' },
  proposedBy: {
    en: 'Proposed by {{name}}. {{createdAt, when}}',
    ar: 'اقترحه {{name}}. {{createdAt, when}}',
  },
  approveHelp: {
    en: 'Check every line against its source yourself. Confirming carries out exactly this, at once.',
    ar: 'طابِق كل سطر مع مصدره بنفسك. عند التأكيد يُنفَّذ هذا كما هو، وفورًا.',
  },
  sendBack: { en: 'Send back', ar: 'إرجاع' },
  sentBack: { en: 'Sent back', ar: 'أُرجع' },
  withdraw: { en: 'Withdraw', ar: 'سحب الاقتراح' },
  sendBackHelp: {
    en: 'Nothing is carried out. Staff will read your reason under Decided.',
    ar: 'لن يُنفَّذ شيء. يقرأ الموظفون السبب في قائمة المنتهية.',
  },
} satisfies Strings;
