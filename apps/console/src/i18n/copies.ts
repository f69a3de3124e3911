import type { Strings } from '@lcs/client/translations';

export const copies = {
  posted: { en: 'This video', ar: 'هذا الفيديو' },
  original: { en: 'Removed earlier', ar: 'أُزيل سابقًا' },
  removedWhen: { en: 'Removed: {{when}}', ar: 'أُزيل: {{when}}' },
  restored: { en: 'Restored since', ar: 'أُعيد لاحقًا' },
  gone: {
    en: 'Its files have been deleted. Judge this video by itself.',
    ar: 'حُذفت ملفاته. احكم على هذا الفيديو وحده.',
  },
} satisfies Strings;
