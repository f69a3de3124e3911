import type { Messages } from './phrase';

export const staffMessages = {
  refusals: {
    approval_waiting: {
      status: 409,
      en: 'Another proposal about this already waits for a second operator. Find it under Approvals.',
      ar: 'يوجد اقتراح آخر بشأن هذا ينتظر موظفًا ثانيًا. تجده في صفحة الموافقات.',
    },
  },
  causes: {},
  notices: {},
} satisfies Messages;
