import type { Messages } from './phrase';

export const privacyMessages = {
  refusals: {},
  causes: {},
  notices: {
    export_ready: {
      en: 'The copy of your data is ready to download.',
      ar: 'نسخة بياناتك جاهزة للتنزيل.',
    },
  },
} satisfies Messages;
