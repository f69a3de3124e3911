import type { Strings } from '@lcs/client/translations';

export const commerce = {
  projects: { en: 'Projects', ar: 'المشاريع' },
  project: { en: 'Project', ar: 'المشروع' },
  owner: { en: 'Owner', ar: 'صاحب المشروع' },
  funding: { en: 'Funding', ar: 'التمويل' },
  raised: {
    en: '{{raised, money}} of {{goal, money}}',
    ar: '{{raised, money}} من {{goal, money}}',
  },
  shares: {
    en: 'Shares: {{sold}} of {{total}}, at {{price, money}}',
    ar: 'الأسهم: {{sold}} من {{total}}، بسعر {{price, money}}',
  },
  closes: { en: 'Closing: {{closesAt, when}}', ar: 'الإغلاق: {{closesAt, when}}' },
  queues: {
    draft: { en: 'To review', ar: 'بانتظار المراجعة' },
    funded: { en: 'To release', ar: 'بانتظار الصرف' },
    funding: { en: 'Funding', ar: 'الاكتتاب مفتوح' },
    ended: { en: 'Ended', ar: 'المنتهية' },
  },
  release: { en: 'Release', ar: 'صرف التمويل' },
  cancel: { en: 'Cancel the project', ar: 'إلغاء المشروع' },
  summaries: {
    approve: {
      en: '“{{title}}” opens for funding at once.',
      ar: 'يُفتح الاكتتاب في «{{title}}» فورًا.',
    },
    reject: {
      en: 'The owner of “{{title}}” will read your reason.',
      ar: 'سيقرأ صاحب «{{title}}» السبب الذي تكتبه.',
    },
    release: {
      en: '{{raised, money}} for “{{title}}” goes to the wallet of {{name}}, once two operators have confirmed. This cannot be undone.',
      ar: 'يُحوَّل {{raised, money}} من تمويل «{{title}}» إلى محفظة {{name}} بعد تأكيد موظفَين، ولا يمكن التراجع.',
    },
    cancel: {
      en: '“{{title}}” closes and {{raised, money}} goes back to its shareholders. They and the owner will read your reason.',
      ar: 'يُغلق «{{title}}» ويُعاد {{raised, money}} إلى المساهمين. سيقرأ المساهمون وصاحب المشروع السبب.',
    },
  },
} satisfies Strings;
