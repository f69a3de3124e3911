import type { Messages } from './phrase';

export const VEHICLE_NAMES = {
  car: { en: 'Car', ar: 'سيارة' },
  taxi: { en: 'Taxi', ar: 'سيارة أجرة' },
  van: { en: 'Van', ar: 'سيارة عائلية' },
  minibus: { en: 'Minibus', ar: 'حافلة صغيرة' },
  bus: { en: 'Bus', ar: 'حافلة' },
};

export const mobilityMessages = {
  refusals: {
    trip_active: {
      status: 409,
      en: 'You already have a trip under way.',
      ar: 'لديك رحلة قائمة بالفعل.',
    },
    trip_taken: {
      status: 409,
      en: 'This request is no longer open.',
      ar: 'هذا الطلب لم يعد متاحًا.',
    },
    vehicle_full: {
      status: 409,
      en: 'Your vehicle has no room for this trip.',
      ar: 'لا متّسع في مركبتك لهذه الرحلة.',
    },
    driver_offline: { status: 409, en: 'Go online first.', ar: 'فعّل استقبال الطلبات أولًا.' },
    driver_inactive: {
      status: 403,
      en: 'Staff have deactivated your driver account.',
      ar: 'أوقفت الإدارة حساب السائق الخاص بك.',
    },
    location_denied: {
      status: 403,
      en: 'We could not get your location. Allow it in your phone settings, or choose on the map.',
      ar: 'تعذّر تحديد موقعك. اسمح به من إعدادات الهاتف أو اختر من الخريطة.',
    },
  },
  causes: {
    outside_libya: { en: 'This point is outside Libya.', ar: 'هذه النقطة خارج ليبيا.' },
    point_malformed: {
      en: 'Enter latitude then longitude, like 32.887, 13.187.',
      ar: 'أدخل خط العرض ثم خط الطول، مثل \u206632.887, 13.187\u2069.',
    },
    same_place: {
      en: 'Choose a different place from the start.',
      ar: 'اختر مكانًا غير نقطة الانطلاق.',
    },
    not_one_city: {
      en: 'These points are in two cities. Choose a trip between cities.',
      ar: 'النقطتان في مدينتين مختلفتين. اختر رحلة بين المدن.',
    },
    offer_needed: {
      en: 'Choose a driver from those on offer now. Fares can change.',
      ar: 'اختر سائقًا من المتاحين الآن، فقد تتغير الأجرة.',
    },
    time_malformed: { en: 'Enter times like 07:30.', ar: 'أدخل الأوقات بصيغة 07:30.' },
  },
  notices: {
    trip_unanswered: {
      en: 'No driver took your trip, so it was cancelled.',
      ar: 'لم يقبل أي سائق رحلتك، فأُلغيت.',
    },
    trip_accepted: { en: '{{name}} is on the way to you.', ar: '{{name}} في الطريق إليك.' },
    trip_cancelled: { en: '{{name}} cancelled the trip.', ar: 'أُلغيت الرحلة من طرف {{name}}.' },
    ambulance_not_coming: {
      en: 'Your request was closed and no ambulance is coming. If you need one, call {{number}} now.',
      ar: 'أُغلق طلبك ولن تأتي سيارة إسعاف. إن كنت تحتاجها فاتصل الآن بالرقم {{number}}.',
    },
    ambulance_waiting: {
      en: 'Your request is open, but no ambulance has been sent yet. Call {{number}} if you cannot wait.',
      ar: 'طلبك قائم، لكن الإسعاف لم يُرسل بعد. اتصل بالرقم {{number}} إن تعذّر الانتظار.',
    },
    ambulance_dispatched: {
      en: 'An ambulance is on its way to you.',
      ar: 'سيارة الإسعاف في الطريق إليك.',
    },
  },
} satisfies Messages;
