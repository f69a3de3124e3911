import type { Messages } from './phrase';

export const uploadsMessages = {
  refusals: {
    upload_quota: {
      status: 429,
      en: 'You have reached today’s upload limit. Try again tomorrow.',
      ar: 'بلغت حد الرفع لهذا اليوم. أعد المحاولة غدًا.',
    },
  },
  causes: {},
  notices: {},
} satisfies Messages;
