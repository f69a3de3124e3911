import type { Strings } from '@lcs/client/translations';

export const settings = {
  profile: { en: 'Profile', ar: 'الملف الشخصي' },
  account: { en: 'Account', ar: 'الحساب' },
  blocked: { en: 'Blocked people', ar: 'المحظورون' },
  decisions: { en: 'Decisions on my content', ar: 'القرارات بشأن محتواي' },
  app: { en: 'App', ar: 'التطبيق' },
  language: { en: 'Language', ar: 'اللغة' },
  theme: { en: 'Theme', ar: 'المظهر' },
  themes: {
    system: { en: 'Same as the phone', ar: 'حسب إعداد الهاتف' },
    light: { en: 'Light', ar: 'فاتح' },
    dark: { en: 'Dark', ar: 'داكن' },
  },
  notifications: { en: 'Notifications', ar: 'الإشعارات والتذكيرات' },
  toasts: { en: 'Pop-up notices', ar: 'الإشعارات المنبثقة' },
  toastsHelp: {
    en: 'Security, ambulance and trip alerts always pop up, and every notice reaches your inbox.',
    ar: 'تظهر تنبيهات الأمان والإسعاف والرحلات دائمًا، وتصل كل الإشعارات إلى صندوقك.',
  },
  moneyAlerts: { en: 'Texts about money', ar: 'رسائل نصية عن الأموال' },
  moneyAlertsHelp: {
    en: 'When money arrives or a cash-out is decided while the app is closed, up to {{limit}} a day. Security alerts are always sent.',
    ar: 'حين يصلك مبلغ أو يُبتّ في طلب سحب والتطبيق مغلق، حتى {{limit}} رسائل في اليوم. تُرسل تنبيهات الأمان دائمًا.',
  },
  about: { en: 'About', ar: 'حول' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  signOutHelp: {
    en: 'Drafts, unsent messages and videos that are not live yet will be cleared from this phone.',
    ar: 'ستُمسح من هذا الهاتف المسودات، والرسائل التي لم تُرسل، والفيديوهات التي لم تُنشر بعد.',
  },
  version: { en: 'Version {{version}}', ar: 'الإصدار {{version}}' },
  privacy: { en: 'Privacy and my data', ar: 'الخصوصية وبياناتي' },
  held: { en: 'What we hold', ar: 'ما نحتفظ به' },
  heldText: {
    en: 'Your profile, payments, messages, photos and videos, the videos you watched in the last 90 days, your sign-ins, any documents you send, and your location during a trip, an ambulance call or a shift as a driver. Staff may also keep notes and fraud alerts about an account. It all travels encrypted, and your national number and documents are stored encrypted. Other users never see your number, e-mail, birth date or documents.',
    ar: 'ملفك الشخصي ومدفوعاتك ورسائلك وصورك ومقاطعك، وما شاهدته في آخر 90 يومًا، وسجل دخولك، وما ترسله من وثائق، وموقعك أثناء الرحلة أو طلب الإسعاف أو عملك سائقًا. وقد يحفظ الموظفون ملاحظات وتنبيهات احتيال تخص الحساب. تُنقل كلها مشفّرة، ويُحفظ رقمك الوطني ووثائقك مشفّرة. لا يرى المستخدمون الآخرون رقمك أو بريدك أو تاريخ ميلادك أو وثائقك.',
  },
  shared: { en: 'Who else gets any of it', ar: 'من يطّلع على شيء منها' },
  sharedText: {
    en: 'Only three others: Google, which draws the map you look at; the carrier that delivers your codes and alerts; and the bank that pays your cash-out.',
    ar: 'ثلاث جهات فقط: Google التي تعرض الخريطة، وشركة الاتصالات التي توصل رموز التحقق والتنبيهات، والمصرف الذي يدفع لك مبلغ السحب.',
  },
  export: { en: 'A copy of my data', ar: 'نسخة من بياناتي' },
  exportText: {
    en: 'A ZIP file of what we hold about you, without staff’s notes and fraud alerts. It can be downloaded only on the device that asked for it.',
    ar: 'ملف مضغوط يضم ما نحتفظ به عنك، عدا ملاحظات الموظفين وتنبيهات الاحتيال. لا يمكن تنزيله إلا على الجهاز الذي طلبه.',
  },
  requestExport: { en: 'Prepare a copy', ar: 'جهّز نسخة' },
  requestExportAgain: { en: 'Prepare a new copy', ar: 'جهّز نسخة جديدة' },
  exportWorking: {
    en: 'We are preparing it, and will tell you when it is ready.',
    ar: 'نجهّز نسختك الآن، وسنخبرك حين تكتمل.',
  },
  exportFailed: {
    en: 'We could not prepare your copy. Please ask for it again later.',
    ar: 'تعذّر تجهيز نسختك. اطلبها من جديد بعد قليل.',
  },
  exportUntil: { en: 'Available until {{date}}', ar: 'متاحة حتى {{date}}' },
  download: { en: 'Download', ar: 'تنزيل' },
  delete: { en: 'Delete my account', ar: 'حذف حسابي' },
  deleteText: {
    en: 'Your name and content disappear at once. Your messages, photos and videos are erased within 30 days. Payment records stay, as the law requires. If you have money here, you can still sign in to cash it out.',
    ar: 'يختفي اسمك ومحتواك فورًا، وتُمحى رسائلك وصورك ومقاطعك خلال 30 يومًا. تبقى سجلات المدفوعات كما يقتضي القانون. إن كان لك رصيد فيمكنك الدخول لسحبه.',
  },
  deleteWarning: {
    en: 'Your profile, posts, videos and messages go for good. This cannot be undone.',
    ar: 'يُحذف ملفك ومنشوراتك ومقاطعك ورسائلك نهائيًا، ولا يمكن التراجع عن ذلك.',
  },
  deleted: { en: 'Your account has been deleted.', ar: 'تم حذف حسابك.' },
  closing: { en: 'Your account is closing', ar: 'حسابك قيد الإغلاق' },
  closingHelp: {
    en: 'Cash out what is left, with no minimum. The account closes once nothing of yours remains.',
    ar: 'اسحب ما تبقّى لك، بلا حد أدنى. يُغلق الحساب حين لا يبقى لك فيه شيء.',
  },
  shutWhileClosing: {
    en: 'This cannot be opened while your account is closing.',
    ar: 'لا يمكن فتح هذا وحسابك قيد الإغلاق.',
  },
  closingWaits: {
    en: 'There is nothing to cash out now. The account closes by itself once any cash-out, shares, top-up or reported transfer is settled.',
    ar: 'لا رصيد لديك للسحب الآن. يُغلق الحساب تلقائيًا بعد تسوية ما بقي معلّقًا من سحب أو أسهم أو شحن أو بلاغ عن تحويل.',
  },
  credits: { en: 'Credits', ar: 'المصادر والتراخيص' },
  sources: {
    quran: {
      title: { en: "Qur'an text and font", ar: 'نص المصحف وخطّه' },
      text: {
        en: "King Fahd Glorious Qur'an Printing Complex, Qalun edition",
        ar: 'مجمع الملك فهد لطباعة المصحف الشريف، رواية قالون',
      },
    },
    adhkar: {
      title: { en: 'Adhkar', ar: 'الأذكار' },
      text: {
        en: "islam.js (MIT), checked against Seen Arabic's adhkar database (MIT)",
        ar: 'من islam.js، وقوبلت بقاعدة أذكار Seen\u00A0Arabic. كلاهما برخصة MIT',
      },
    },
    places: {
      title: { en: 'Cities and the border', ar: 'المدن والحدود' },
      text: {
        en: 'GeoNames (CC BY 4.0) and Natural Earth',
        ar: 'من GeoNames برخصة CC\u00A0BY\u00A04.0، ومن Natural Earth',
      },
    },
    type: {
      title: { en: 'Fonts and icons', ar: 'الخطوط والأيقونات' },
      text: {
        en: 'IBM Plex Sans Arabic, Inter and Scheherazade New (OFL), and Lucide (ISC)',
        ar: 'خطوط IBM Plex وInter وScheherazade برخصة OFL، وأيقونات Lucide برخصة ISC',
      },
    },
    wording: {
      title: { en: "The app's wording", ar: 'نصوص التطبيق' },
      text: {
        en: 'Model-written, in Arabic and English',
        ar: 'كتبها نموذج لغوي بالعربية والإنجليزية',
      },
    },
  },
} satisfies Strings;
