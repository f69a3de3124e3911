import type { Strings } from '@lcs/client/translations';

export const jobs = {
  search: { en: 'Search jobs and services', ar: 'ابحث عن وظيفة أو خدمة' },
  post: { en: 'New job post', ar: 'إعلان عمل جديد' },
  details: { en: 'Job post', ar: 'إعلان عمل' },
  mine: { en: 'My activity', ar: 'نشاطي' },
  myPosts: { en: 'My posts', ar: 'إعلاناتي' },
  myApplications: { en: 'My applications', ar: 'طلباتي' },
  none: { en: 'No posts in {{city}} yet', ar: 'لا إعلانات في {{city}} بعد' },
  noneHelp: {
    en: 'Post the first one, or browse another city.',
    ar: 'انشر أول إعلان، أو تصفّح مدينة أخرى.',
  },
  noPosts: { en: 'You have not posted yet', ar: 'لم تنشر إعلانًا بعد' },
  noPostsHelp: {
    en: 'Post a vacancy, or offer your services.',
    ar: 'أعلن عن وظيفة شاغرة، أو اعرض خدماتك.',
  },
  noApplications: { en: 'You have not applied yet', ar: 'لم تتقدّم لوظيفة بعد' },
  noApplicationsHelp: {
    en: 'Apply for a vacancy and follow it here.',
    ar: 'تقدّم لوظيفة شاغرة وتابع طلبك هنا.',
  },
  noApplicants: { en: 'No applicants yet', ar: 'لا متقدّمين بعد' },
  noApplicantsHelp: { en: 'We will tell you when someone applies.', ar: 'سنخبرك فور وصول أي طلب.' },
  kind: { en: 'Type of post', ar: 'نوع الإعلان' },
  kinds: {
    need: { en: 'Vacancy', ar: 'وظيفة شاغرة' },
    offer: { en: 'Service offer', ar: 'عرض خدمة' },
  },
  kindFilters: {
    need: { en: 'Vacancies', ar: 'وظائف شاغرة' },
    offer: { en: 'Service offers', ar: 'عروض خدمات' },
  },
  kindChoices: {
    need: { en: 'I am hiring', ar: 'أبحث عن موظف' },
    offer: { en: 'I offer my services', ar: 'أعرض خدماتي' },
  },
  owners: {
    need: { en: 'Employer', ar: 'صاحب العمل' },
    offer: { en: 'Service provider', ar: 'مقدّم الخدمة' },
  },
  titleExamples: {
    need: { en: 'e.g. Accountant wanted', ar: 'مثال: مطلوب محاسب' },
    offer: { en: 'e.g. Home electrician', ar: 'مثال: كهربائي منازل' },
  },
  descriptionHints: {
    need: {
      en: 'The duties, hours and experience needed.',
      ar: 'المهام وساعات العمل والخبرة المطلوبة.',
    },
    offer: {
      en: 'What you do, your experience and when you are free.',
      ar: 'ما تتقنه وخبرتك وأوقات تفرّغك.',
    },
  },
  sector: { en: 'Sector', ar: 'القطاع' },
  allSectors: { en: 'All sectors', ar: 'كل القطاعات' },
  sectors: {
    public: { en: 'Public sector', ar: 'قطاع عام' },
    private: { en: 'Private sector', ar: 'قطاع خاص' },
  },
  salary: { en: 'Pay', ar: 'الأجر' },
  salaryMin: { en: 'Lowest pay (optional)', ar: 'أدنى أجر (اختياري)' },
  salaryMax: { en: 'Highest pay (optional)', ar: 'أعلى أجر (اختياري)' },
  salaryRange: {
    en: '{{salaryMin, money}} to {{salaryMax, money}}',
    ar: 'من {{salaryMin, money}} إلى {{salaryMax, money}}',
  },
  salaryFrom: { en: 'From {{salaryMin, money}}', ar: 'يبدأ من {{salaryMin, money}}' },
  salaryUpTo: { en: 'Up to {{salaryMax, money}}', ar: 'حتى {{salaryMax, money}}' },
  salaryByAgreement: { en: 'By agreement', ar: 'حسب الاتفاق' },
  apply: { en: 'Apply', ar: 'تقدّم للوظيفة' },
  contact: { en: 'Contact', ar: 'تواصل' },
  message: { en: 'Your message', ar: 'رسالتك' },
  messageHint: {
    en: 'Add your experience. This starts a private chat with the employer.',
    ar: 'أضف نبذة عن خبرتك. تبدأ بها محادثة خاصة مع صاحب العمل.',
  },
  greeting: {
    en: 'Hello, I would like to apply for “{{title}}”.',
    ar: 'السلام عليكم، أودّ التقدّم لوظيفة «{{title}}».',
  },
  sendApplication: { en: 'Send application', ar: 'أرسل الطلب' },
  applied: { en: 'Applied', ar: 'تم التقديم' },
  yourApplication: { en: 'Your application', ar: 'طلبك' },
  applicants: { en: 'Applicants', ar: 'المتقدّمون' },
  newApplicant: { en: 'New', ar: 'طلب جديد' },
  decision: { en: 'Your decision (the applicant is told)', ar: 'قرارك (يُبلَّغ به المتقدّم)' },
  decisions: {
    shortlisted: { en: 'Shortlist', ar: 'ترشيح' },
    hired: { en: 'Hire', ar: 'توظيف' },
    rejected: { en: 'Reject', ar: 'رفض' },
  },
  close: { en: 'Close post', ar: 'إغلاق الإعلان' },
  rejectQuestion: { en: 'Reject {{name}}?', ar: 'رفض طلب {{name}}؟' },
  rejectWarning: { en: 'They are told at once.', ar: 'يصل إشعار بالرفض إلى صاحب الطلب فورًا.' },
  reopen: { en: 'Open again', ar: 'إعادة فتح الإعلان' },
  remove: { en: 'Delete this post?', ar: 'حذف هذا الإعلان؟' },
  removeWarning: {
    en: 'Any applications go with it, for good, and those who wait are told.',
    ar: 'تُحذف معه طلباته نهائيًا، ويصل إشعار إلى من ينتظر الرد.',
  },
  closeWarning: {
    en: 'It leaves the job list, and applicants who wait are told. You can open it again.',
    ar: 'يختفي من قائمة الوظائف، ويصل إشعار إلى من ينتظر الرد. يمكنك فتحه من جديد.',
  },
} satisfies Strings;
