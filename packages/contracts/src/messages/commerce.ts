import type { Messages } from './phrase';

export const commerceMessages = {
  refusals: {
    not_enough_shares: {
      status: 409,
      en: 'Not that many shares are left. Available: {{sharesLeft}}.',
      ar: 'الأسهم المتبقية لا تكفي. المتاح: {{sharesLeft}}.',
    },
    project_funding: {
      status: 409,
      en: 'A project cannot be changed or withdrawn once its funding has opened.',
      ar: 'لا يمكن تعديل المشروع أو سحبه بعد فتح الاكتتاب.',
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
    photo_gone: {
      en: 'A photo is no longer on this phone. Remove it and choose it again.',
      ar: 'لم تعد إحدى الصور موجودة على هذا الهاتف. أزلها ثم اخترها من جديد.',
    },
    price_order: {
      en: 'This cannot be less than the lowest price.',
      ar: 'لا يمكن أن يقلّ عن أدنى سعر.',
    },
    job_has_applicants: {
      en: 'People have applied, so this stays a vacancy.',
      ar: 'وصلت طلبات على هذا الإعلان، فلا يمكن تغيير نوعه.',
    },
    share_over_limit: {
      en: 'This is more than anyone may pay in a day. Lower the price and offer more shares.',
      ar: 'هذا أكثر مما يُسمح لأي مشترٍ بدفعه في اليوم. خفّض السعر وزِد عدد الأسهم.',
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
      en: '{{name}} shortlisted your application for “{{post}}”.',
      ar: 'أصبح طلبك لوظيفة «{{post}}» في القائمة القصيرة لدى {{name}}.',
    },
    application_hired: {
      en: 'Congratulations, {{name}} hired you for “{{post}}”.',
      ar: 'مبارك! قُبل طلبك لوظيفة «{{post}}» لدى {{name}}.',
    },
    application_rejected: {
      en: '{{name}} did not accept your application for “{{post}}”.',
      ar: 'لم يُقبل طلبك لوظيفة «{{post}}» لدى {{name}}.',
    },
    job_closed: {
      en: '“{{post}}”, which you applied for, is no longer open.',
      ar: 'أُغلق إعلان «{{post}}» الذي تقدّمت إليه.',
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
    backed_project_funded: {
      en: '“{{post}}”, which you backed, is fully funded.',
      ar: 'اكتمل تمويل مشروع «{{post}}» الذي ساهمت فيه.',
    },
    backed_project_released: {
      en: 'The money for “{{post}}”, which you backed, was released to its owner.',
      ar: 'صُرف تمويل مشروع «{{post}}» الذي ساهمت فيه إلى صاحبه.',
    },
    backed_project_refunded: {
      en: '“{{post}}” did not go ahead. {{amount, money}} is back in your wallet.',
      ar: 'لم يكتمل مشروع «{{post}}»، وأُعيد إلى محفظتك {{amount, money}}.',
    },
    // For a project whose words were taken down.
    shares_refunded: {
      en: 'A project you backed did not go ahead. {{amount, money}} is back in your wallet.',
      ar: 'لم يكتمل مشروع ساهمت فيه، وأُعيد إلى محفظتك {{amount, money}}.',
    },
  },
} satisfies Messages;
