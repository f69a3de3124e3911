import type { Strings } from '@lcs/client/translations';

export const upload = {
  title: { en: 'New video', ar: 'فيديو جديد' },
  invite: { en: 'Share something useful', ar: 'شارك الناس ما ينفعهم' },
  inviteHelp: {
    en: 'A lesson, a skill or news from your town, in up to 3 minutes.',
    ar: 'درس أو مهارة أو خبر من مدينتك، في 3 دقائق أو أقل.',
  },
  sources: {
    camera: { en: 'Record a video', ar: 'سجّل فيديو' },
    library: { en: 'Choose a video', ar: 'اختر فيديو' },
  },
  noLocation: {
    en: 'We remove the location and device details from every video before anyone sees it.',
    ar: 'نحذف الموقع وبيانات الجهاز من كل فيديو قبل أن يراه أحد.',
  },
  rules: {
    title: { en: 'Content rules', ar: 'قواعد المحتوى' },
    before: { en: 'Before your first post', ar: 'قبل أن تنشر أول مرة' },
    useful: { en: 'Make it useful', ar: 'اجعله هادفًا' },
    usefulHelp: {
      en: 'Teach, advise or inform. No fraud, false news or repeated adverts.',
      ar: 'علّم أو انصح أو أخبر. لا احتيال ولا أخبار كاذبة ولا إعلانات مكررة.',
    },
    respect: { en: 'Respect everyone', ar: 'احترم الجميع' },
    respectHelp: {
      en: 'No insults, incitement or hatred of any person, town or tribe.',
      ar: 'لا إساءة ولا تحريض ولا كراهية تجاه شخص أو مدينة أو قبيلة.',
    },
    family: { en: 'Fit for the whole family', ar: 'مناسب لكل العائلة' },
    familyHelp: {
      en: 'No violence, indecency or dangerous acts.',
      ar: 'لا عنف ولا ما يخدش الحياء ولا أفعال خطرة.',
    },
    own: { en: 'Yours to share', ar: 'من حقك نشره' },
    ownHelp: {
      en: 'Post your own work, and ask before you film people or their homes.',
      ar: 'انشر ما صنعته بنفسك، واستأذن قبل تصوير الناس أو بيوتهم.',
    },
    consequence: {
      en: 'A video that breaks these rules is removed, and you can appeal. Repeated removals pause your posting.',
      ar: 'يُزال الفيديو المخالف، ويحق لك الاعتراض. وتكرار المخالفة يوقف النشر من حسابك مؤقتًا.',
    },
    agree: { en: 'I agree', ar: 'أوافق' },
  },
  preview: { en: 'Preview of your video', ar: 'معاينة الفيديو' },
  noPreview: {
    en: 'This device cannot preview this file. If it is a video, you can still post it.',
    ar: 'تعذّرت معاينة الملف على هذا الجهاز. إن كان فيديو فيمكنك نشره رغم ذلك.',
  },
  cut: {
    title: { en: 'Edit the video', ar: 'تعديل الفيديو' },
    trim: { en: 'Trim', ar: 'قصّ' },
    cover: { en: 'Cover', ar: 'الغلاف' },
    startMs: { en: 'Start', ar: 'البداية' },
    endMs: { en: 'End', ar: 'النهاية' },
    keeps: {
      en: 'From {{start}} to {{end}}, {{length}} in all',
      ar: 'من {{start}} إلى {{end}}، والمدة {{length}}',
    },
    coverHelp: {
      en: 'Slide to the picture that people will see first, or leave it to us.',
      ar: 'اسحب إلى الصورة التي يراها الناس أولًا، أو اترك اختيارها لنا.',
    },
    coverAt: { en: 'The cover is the picture at {{time}}', ar: 'الغلاف هو الصورة عند {{time}}' },
    tooLong: {
      en: 'Choose up to 3 minutes of this video. All of it is uploaded, and only your part is shown.',
      ar: 'اختر من هذا الفيديو 3 دقائق أو أقل. يُرفع كاملًا، ولا يُعرض إلا الجزء الذي تختاره.',
    },
  },
  found: { en: 'Your recording is safe', ar: 'تسجيلك محفوظ' },
  foundHelp: {
    en: 'Your phone closed the app while you were filming. The video is waiting in your draft.',
    ar: 'أغلق هاتفك التطبيق أثناء التصوير، والفيديو ينتظرك في مسودتك.',
  },
  megabytes: { en: '{{size}} MB', ar: '{{size}} ميغابايت' },
  change: { en: 'Change video', ar: 'تغيير الفيديو' },
  changeQuestion: { en: 'Remove this video?', ar: 'إزالة هذا الفيديو؟' },
  changeHelp: {
    en: 'Your caption stays. A video recorded here is not saved anywhere else.',
    ar: 'سيبقى الوصف الذي كتبته. الفيديو المسجَّل من هنا غير محفوظ في مكان آخر.',
  },
  caption: { en: 'Caption', ar: 'الوصف' },
  captionExample: { en: 'What will people learn from it?', ar: 'ماذا سيستفيد من يشاهده؟' },
  topic: { en: 'Topic', ar: 'الموضوع' },
  allowComments: { en: 'Allow comments', ar: 'السماح بالتعليقات' },
  steps: {
    compressing: { en: 'Shrinking your video', ar: 'جارٍ ضغط الفيديو' },
    sending: { en: 'Uploading your video', ar: 'جارٍ رفع الفيديو' },
    waiting: { en: 'Waiting for a connection', ar: 'بانتظار الاتصال' },
    needsWifi: { en: 'Waiting for Wi-Fi', ar: 'بانتظار شبكة واي فاي' },
    paused: { en: 'Upload paused', ar: 'الرفع متوقف مؤقتًا' },
    queued: { en: 'Next to upload', ar: 'بانتظار دوره في الرفع' },
    failed: { en: 'Your video was not posted', ar: 'لم يُنشر الفيديو' },
  },
  keepOpen: { en: '{{percent}}. Keep the app open', ar: '{{percent}}. أبقِ التطبيق مفتوحًا' },
  isLarge: {
    en: 'It would use {{size}} MB of your mobile data.',
    ar: 'سيستهلك {{size}} ميغابايت من باقة بياناتك.',
  },
  wifiToast: {
    en: 'Your video is large, so it is waiting for Wi-Fi. Tap if you would rather use mobile data.',
    ar: 'الفيديو كبير، لذا ينتظر شبكة واي فاي. اضغط إن أردت استخدام بيانات الهاتف.',
  },
  sendNow: { en: 'Send on mobile data', ar: 'ارفعه ببيانات الهاتف' },
  resume: { en: 'Go on uploading', ar: 'تابع الرفع' },
  save: { en: 'Save the video', ar: 'احفظ الفيديو' },
  removed: {
    en: 'A moderator removed it. You can still save your recording.',
    ar: 'أزاله أحد المشرفين. ما زال بإمكانك حفظ تسجيلك.',
  },
  willResume: { en: 'It will go on from where it stopped', ar: 'سنكمل من حيث توقفنا' },
  sentOf: { en: '{{sent}} of {{size}} MB', ar: '{{sent}} من {{size}} ميغابايت' },
  cancel: { en: 'Cancel the upload', ar: 'إلغاء الرفع' },
  cancelQuestion: { en: 'Cancel this upload?', ar: 'إلغاء رفع هذا الفيديو؟' },
  cancelHelp: {
    en: 'It will not be posted, and the app will delete its copy.',
    ar: 'لن يُنشر الفيديو، وسيحذف التطبيق نسخته منه.',
  },
  withdrawHelp: {
    en: 'It may have been posted already. We will delete it as soon as the app is connected.',
    ar: 'ربما نُشر الفيديو بالفعل. سنحذفه فور اتصال التطبيق بالإنترنت.',
  },
  arrived: {
    en: 'Uploaded. We will tell you when it is live.',
    ar: 'اكتمل الرفع. سنخبرك حين يُنشر الفيديو.',
  },
} satisfies Strings;
