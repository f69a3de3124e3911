import type { Messages } from './phrase';

export const commerceMessages = {
  refusals: {
    not_enough_shares: {
      status: 409,
      en: 'Not that many shares are left. Available: {{sharesLeft}}.',
      ar: 'الأسهم المتبقية لا تكفي. المتاح: {{sharesLeft}}.',
    },
    owner_unverified: {
      status: 409,
      en: 'The owner must be verified before the money is released.',
      ar: 'يجب توثيق حساب صاحب المشروع قبل صرف التمويل.',
    },
    project_in_review: {
      status: 409,
      en: 'This project was reported. Decide that case first.',
      ar: 'على هذا المشروع بلاغات. افصل فيها أولًا.',
    },
  },
  causes: {
    salary_order: {
      en: 'This cannot be less than the lowest pay.',
      ar: 'لا يمكن أن يقلّ عن أدنى أجر.',
    },
    discount_not_lower: {
      en: 'The original price must be higher than the sale price.',
      ar: 'يجب أن يكون السعر الأصلي أعلى من سعر البيع.',
    },
    goal_too_big: {
      en: 'At this share price, the total is too large.',
      ar: 'إجمالي التمويل بهذا السعر أكبر من المسموح به.',
    },
  },
  notices: {
    application_sent: {
      en: '{{name}} applied for “{{title}}”.',
      ar: 'وصلك طلب من {{name}} لوظيفة «{{title}}».',
    },
    application_shortlisted: {
      en: '{{name}} shortlisted your application.',
      ar: 'أصبح طلبك في القائمة القصيرة لدى {{name}}.',
    },
    application_hired: {
      en: 'Congratulations, {{name}} hired you.',
      ar: 'مبارك! قُبل طلبك للعمل لدى {{name}}.',
    },
    application_rejected: {
      en: '{{name}} did not accept your application this time.',
      ar: 'لم يُقبل طلبك لدى {{name}} هذه المرة.',
    },
    project_approved: {
      en: '“{{title}}” was approved and is open for funding.',
      ar: 'تمت الموافقة على «{{title}}» وفُتح الاكتتاب.',
    },
    project_funded: {
      en: '“{{title}}” is fully funded. Staff release the money to a verified account.',
      ar: 'اكتمل تمويل «{{title}}». تصرف الإدارة المبلغ إلى الحساب الموثّق.',
    },
    project_released: {
      en: '{{amount, money}} for “{{title}}” is now in your wallet.',
      ar: 'أُضيف إلى محفظتك {{amount, money}} تمويلًا لمشروع «{{title}}».',
    },
    project_rejected: {
      en: '“{{title}}” was not approved: {{reason}}',
      ar: 'لم تتم الموافقة على «{{title}}»: {{reason}}',
    },
    project_cancelled: {
      en: '“{{title}}” was cancelled: {{reason}}',
      ar: 'أُلغي مشروع «{{title}}»: {{reason}}',
    },
    project_expired: {
      en: '“{{title}}” closed before it was funded. Any shareholders are refunded.',
      ar: 'انتهت مدة «{{title}}» قبل اكتمال تمويله، وتُعاد أموال من ساهم فيه.',
    },
    project_removed: {
      en: '“{{title}}” was removed. Any shareholders are refunded.',
      ar: 'أُزيل مشروع «{{title}}»، وتُعاد أموال من ساهم فيه.',
    },
    shares_refunded: {
      en: 'A project you backed did not go ahead. {{amount, money}} is back in your wallet.',
      ar: 'لم يكتمل مشروع ساهمت فيه، وأُعيد إلى محفظتك {{amount, money}}.',
    },
  },
} satisfies Messages;
