import type { Strings } from '@lcs/client/translations';

export const ambulance = {
  title: { en: 'Ambulance', ar: 'الإسعاف' },
  sos: { en: 'Call an ambulance', ar: 'اطلب الإسعاف' },
  sosHelp: { en: 'Free. One tap sends your location.', ar: 'مجانًا. لمسة واحدة ترسل موقعك.' },
  states: {
    sent: { en: 'Your request was sent', ar: 'تم إرسال طلبك' },
    dispatched: { en: 'An ambulance is on its way', ar: 'الإسعاف في الطريق إليك' },
    arrived: { en: 'The ambulance has arrived', ar: 'وصلت سيارة الإسعاف' },
    closed: { en: 'This request is closed', ar: 'أُغلق هذا الطلب' },
    unanswered: { en: 'No ambulance is coming', ar: 'لن تأتي سيارة إسعاف' },
    cancelled: { en: 'You cancelled this request', ar: 'ألغيت هذا الطلب' },
  },
  attempt: {
    sending: { en: 'Sending your request…', ar: 'نرسل طلبك الآن…' },
    waiting: {
      en: 'Not sent yet. It goes as soon as the network returns. Call now.',
      ar: 'لم يُرسل بعد، وسيُرسل فور عودة الشبكة. اتصل الآن.',
    },
  },
  locating: {
    en: 'Finding your location. You need not wait: type the address or call.',
    ar: 'نحدّد موقعك الآن. لا داعي للانتظار: اكتب العنوان أو اتصل.',
  },
  noPosition: {
    en: 'We cannot get your location, so the dispatcher does not know where you are. Type the address or call.',
    ar: 'تعذّر تحديد موقعك، فلا تعرف غرفة الإسعاف أين أنت. اكتب العنوان أو اتصل.',
  },
  notSent: { en: 'Your request was not sent.', ar: 'لم يُرسل طلبك.' },
  positionSent: { en: 'With your location', ar: 'مع موقعك الحالي' },
  accuracy: { en: 'Your location, to within {{distance}}', ar: 'موقعك بدقة {{distance}}' },
  rough: {
    en: 'Your location is only rough. Type the address so that the crew can find you.',
    ar: 'موقعك تقريبي فقط. اكتب العنوان ليصل إليك الطاقم.',
  },
  notComing: {
    en: 'Staff closed this request. If you still need help, call now.',
    ar: 'أغلقت غرفة الإسعاف هذا الطلب. إن كنت ما زلت تحتاج المساعدة فاتصل الآن.',
  },
  stillNeeded: { en: 'Do you still need an ambulance?', ar: 'هل ما زلت تحتاج الإسعاف؟' },
  stillNeededHelp: {
    en: 'Your request could not go earlier, and has not been sent.',
    ar: 'تعذّر إرسال طلبك في حينه، ولم يُرسل حتى الآن.',
  },
  sendNow: { en: 'Yes, send it now', ar: 'نعم، أرسله الآن' },
  detailsUnsent: { en: 'What you typed has not been sent yet.', ar: 'ما كتبته لم يُرسل بعد.' },
  sendPosition: { en: 'Send my location', ar: 'أرسل موقعي' },
  address: { en: 'Address', ar: 'العنوان' },
  addressHint: { en: 'City, street and the nearest landmark', ar: 'المدينة والشارع وأقرب معلم' },
  sendAddress: { en: 'Send the address', ar: 'أرسل العنوان' },
  note: { en: 'What happened? (optional)', ar: 'ماذا حدث؟ (اختياري)' },
  sendDetails: { en: 'Send these details', ar: 'أرسل هذه التفاصيل' },
  detailsSent: { en: 'The dispatcher has your details.', ar: 'وصلت التفاصيل إلى غرفة الإسعاف.' },
  cancel: { en: 'Cancel the request', ar: 'إلغاء الطلب' },
  cancelWarning: { en: 'No ambulance will come to you.', ar: 'لن تأتيك سيارة إسعاف.' },
  callHeading: { en: 'Emergency numbers', ar: 'أرقام الطوارئ' },
  call: { en: 'Call {{number}}', ar: 'اتصل بالرقم {{number}}' },
  cannotDial: {
    en: 'This device cannot make calls. Dial {{number}} from a phone.',
    ar: 'هذا الجهاز لا يجري المكالمات. اتصل بالرقم {{number}} من هاتف.',
  },
  callNow: {
    en: 'Nobody has taken your request yet. Call now.',
    ar: 'لم يستلم أحد طلبك بعد. اتصل الآن.',
  },
  offline: { en: 'There is no internet. Call now.', ar: 'لا يوجد اتصال بالإنترنت. اتصل الآن.' },
} satisfies Strings;
