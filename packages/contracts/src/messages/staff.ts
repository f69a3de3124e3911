import type { Messages } from './phrase';

export const staffMessages = {
  refusals: {
    alert_open: {
      status: 409,
      en: 'This user already has an open alert of the same kind. Decide that one.',
      ar: 'لهذا المستخدم تنبيه مفتوح من النوع نفسه، فابدأ به.',
    },
    approval_waiting: {
      status: 409,
      en: 'Another proposal about this already waits for a second operator. Find it under Approvals.',
      ar: 'يوجد اقتراح آخر بشأن هذا ينتظر موظفًا ثانيًا. تجده في صفحة الموافقات.',
    },
  },
  causes: {},
  notices: {},
} satisfies Messages;
