import type { Strings } from '@lcs/client/translations';

export const mobility = {
  dispatch: { en: 'Ambulance', ar: 'غرفة الإسعاف' },
  progress: { en: 'Status and wait', ar: 'الحالة والمدة' },
  ago: { en: '{{seconds, wait}} ago', ar: 'منذ {{seconds, wait}}' },
  caller: { en: 'Caller', ar: 'صاحب الطلب' },
  place: { en: 'Place and note', ar: 'المكان والملاحظة' },
  near: { en: 'near {{city}}', ar: 'قرب {{city}}' },
  untaken: { en: 'Needs an ambulance', ar: 'ينتظر الإسعاف' },
  untakenCount: {
    en: { one: 'Someone needs an ambulance.', other: '{{count}} people need an ambulance.' },
    ar: {
      zero: 'لا طلبات إسعاف.',
      one: 'طلب إسعاف ينتظر.',
      two: 'طلبا إسعاف ينتظران.',
      few: '{{count}} طلبات إسعاف تنتظر.',
      many: '{{count}} طلب إسعاف ينتظر.',
      other: '{{count}} طلب إسعاف ينتظر.',
    },
  },
  openBoard: { en: 'Open the board', ar: 'افتح الغرفة' },
  dispatched: { en: 'Dispatch', ar: 'أرسل الإسعاف' },
  arrived: { en: 'It has arrived', ar: 'وصل الإسعاف' },
  recorded: {
    dispatched: { en: 'Dispatched to {{name}}', ar: 'أُرسل الإسعاف إلى {{name}}' },
    arrived: { en: 'Arrived for {{name}}', ar: 'وصل الإسعاف إلى {{name}}' },
  },
  close: { en: 'Close the request', ar: 'أغلق الطلب' },
  closeUntaken: {
    en: 'No ambulance has been sent. Speak to the caller before you close this.',
    ar: 'لم يُرسل إسعاف لهذا الطلب. اتصل بصاحبه قبل إغلاقه.',
  },
  testSound: { en: 'Test the sound', ar: 'جرّب الصوت' },
  muted: {
    en: 'The alarm is silent until you click on the page.',
    ar: 'التنبيه صامت حتى تنقر على الصفحة.',
  },
  soundOn: { en: 'The sound is on.', ar: 'صوت التنبيه يعمل.' },
  lines: { en: 'Public lines', ar: 'خطوط النقل' },
  addLine: { en: 'Add a line', ar: 'إضافة خط' },
  noLines: { en: 'No lines yet. Add the first.', ar: 'لا خطوط بعد. أضف أول خط.' },
  stops: { en: 'Stops', ar: 'المحطات' },
  stopsHint: {
    en: 'One on each line, in order, like: Martyrs’ Square: 32.895, 13.181',
    ar: 'محطة في كل سطر بالترتيب، مثل: ميدان الشهداء: \u206632.895, 13.181\u2069',
  },
  unreadStop: { en: 'Could not read “{{unread}}”.', ar: 'تعذّرت قراءة «{{unread}}».' },
  departuresHint: {
    en: 'On the 24-hour clock, like: 07:00, 15:30',
    ar: 'بنظام 24 ساعة، مثل: \u206607:00, 15:30\u2069',
  },
  departures: { en: 'Departures', ar: 'أوقات الانطلاق' },
} satisfies Strings;
