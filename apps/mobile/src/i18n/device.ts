import type { Strings } from '@lcs/client/translations';

export const device = {
  // A locked screen shows these, so they name no person, amount or words.
  news: {
    channel: { en: 'Notices, messages and rides', ar: 'الإشعارات والرسائل والرحلات' },
    notice: { en: 'You have a new notice', ar: 'لديك إشعار جديد' },
    message: { en: 'You have a new message', ar: 'لديك رسالة جديدة' },
    ride: { en: 'You have a new ride request', ar: 'لديك طلب رحلة جديد' },
  },
  duty: {
    title: { en: 'You are on duty', ar: 'أنت في الخدمة' },
    body: {
      en: 'Your position is used for ride requests until you go offline.',
      ar: 'نستخدم موقعك لطلبات الرحلات إلى أن توقف استقبالها.',
    },
    oldPosition: {
      en: 'The driver was last seen here {{age}} ago, and may have moved since.',
      ar: 'آخر موقع للسائق وصلنا قبل {{age}}، وربما تحرّك بعده.',
    },
  },
  update: {
    title: { en: 'Update the app', ar: 'حدّث التطبيق' },
    help: {
      en: 'This version is too old to go on with. Your money and drafts are safe. Until you update, you can still call an ambulance, freeze your wallet, and read the Qur’an and the adhkar.',
      ar: 'هذا الإصدار قديم ولا يمكن المتابعة به. أموالك ومسوداتك محفوظة. وإلى أن تحدّثه يمكنك طلب الإسعاف وتجميد محفظتك وقراءة القرآن والأذكار.',
    },
    open: { en: 'Open the store', ar: 'افتح المتجر' },
  },
} satisfies Strings;
