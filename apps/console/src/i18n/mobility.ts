import type { Strings } from '@lcs/client/translations';

export const mobility = {
  dispatch: { en: 'Ambulance', ar: 'غرفة الإسعاف' },
  waited: { en: 'Waiting for', ar: 'مدة الانتظار' },
  place: { en: 'Place and note', ar: 'المكان والملاحظة' },
  near: { en: 'near {{city}}', ar: 'قرب {{city}}' },
  untaken: { en: 'Needs an ambulance', ar: 'ينتظر الإسعاف' },
  dispatched: { en: 'Dispatch', ar: 'أرسل الإسعاف' },
  arrived: { en: 'It has arrived', ar: 'وصل الإسعاف' },
  close: { en: 'Close the request', ar: 'أغلق الطلب' },
  testSound: { en: 'Test the sound', ar: 'جرّب الصوت' },
  soundHelp: {
    en: 'After a reload, the browser is silent until you click on the page once.',
    ar: 'بعد إعادة تحميل الصفحة يبقى المتصفح صامتًا حتى تنقر عليها مرة.',
  },
  lines: { en: 'Public lines', ar: 'خطوط النقل' },
  addLine: { en: 'Add a line', ar: 'إضافة خط' },
  noLines: { en: 'No lines yet.', ar: 'لا خطوط بعد.' },
  stops: { en: 'Stops', ar: 'المحطات' },
  stopsHint: {
    en: 'One on each line, in order, like: Martyrs’ Square: 32.895, 13.181',
    ar: 'محطة في كل سطر بالترتيب، مثل: ميدان الشهداء: \u206632.895, 13.181\u2069',
  },
  departures: { en: 'Departures', ar: 'أوقات الانطلاق' },
} satisfies Strings;
