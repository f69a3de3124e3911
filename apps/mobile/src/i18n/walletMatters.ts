import type { Strings } from '@lcs/client/translations';

export const requests = {
  title: { en: 'Payment requests', ar: 'طلبات الدفع' },
  ask: { en: 'Request money', ar: 'طلب مبلغ' },
  send: { en: 'Send the request', ar: 'أرسل الطلب' },
  wasSent: { en: 'Request sent', ar: 'أُرسل طلبك' },
  help: {
    en: 'They can pay or decline within {{days}} days.',
    ar: 'يمكن للطرف الآخر أن يدفع أو يرفض خلال {{days}} أيام.',
  },
  boxes: {
    received: { en: 'Received', ar: 'الواردة' },
    sent: { en: 'Sent', ar: 'المرسلة' },
  },
  until: { en: 'Expires: {{when}}', ar: 'تنتهي صلاحيته: {{when}}' },
  pay: { en: 'Pay', ar: 'ادفع' },
  payTitle: { en: 'Pay the request', ar: 'دفع الطلب' },
  decline: { en: 'Decline', ar: 'رفض الطلب' },
  cancel: { en: 'Cancel the request', ar: 'إلغاء الطلب' },
  closeHelp: {
    en: 'The request for {{amount, money}} ({{name}}) will close, and no money will move.',
    ar: 'سيُغلق طلب {{amount, money}} ({{name}}) دون تحويل أي مبلغ.',
  },
  none: { en: 'No requests', ar: 'لا طلبات' },
  noneHelp: {
    received: {
      en: 'When someone asks you for money, you pay or decline here.',
      ar: 'حين يطلب منك أحد مبلغًا، تدفعه أو ترفضه من هنا.',
    },
    sent: { en: 'Tap + to ask someone for an amount.', ar: 'اضغط + لتطلب مبلغًا من أحد.' },
  },
} satisfies Strings;

export const mistake = {
  title: { en: 'Transfer report', ar: 'بلاغ عن تحويل' },
  report: { en: 'A mistake, or a scam?', ar: 'حوّلت بالخطأ أو تعرّضت لاحتيال؟' },
  reportHelp: {
    en: 'We ask the recipient to return the money, and if you report quickly we usually hold what is left of it. They have {{hours}} hours to object. Our staff can then reverse all or part of the transfer.',
    ar: 'سنطلب من المستلم إعادة المبلغ، وإن أبلغت سريعًا نحجز عادةً ما تبقّى منه. له {{hours}} ساعة للاعتراض، وبعدها يستطيع موظفونا إعادة التحويل كله أو بعضه.',
  },
  heldThere: {
    en: "{{held, money}} is on hold in the recipient's wallet, until {{until, when}} at the latest.",
    ar: 'حجزنا {{held, money}} في محفظة المستلم، حتى {{until, when}} على أبعد تقدير.',
  },
  heldHere: {
    en: '{{held, money}} is on hold, until {{until, when}} at the latest. The rest of your balance is free.',
    ar: '{{held, money}} محجوز حتى {{until, when}} على أبعد تقدير. باقي رصيدك متاح لك.',
  },
  kind: { en: 'What happened?', ar: 'ما الذي حدث؟' },
  explanation: { en: 'Tell us more (optional)', ar: 'تفاصيل إضافية (اختياري)' },
  staffOnly: { en: 'Only our staff read this.', ar: 'لا يقرأ هذا إلا موظفونا.' },
  sendReport: { en: 'Send the report', ar: 'أرسل البلاغ' },
  withdraw: { en: 'Withdraw the report', ar: 'سحب البلاغ' },
  withdrawHelp: {
    en: 'The money stays with the recipient, and you cannot report this transfer again.',
    ar: 'سيبقى المبلغ لدى المستلم، ولن تستطيع الإبلاغ عن هذا التحويل مرة أخرى.',
  },
  giveBack: { en: 'Return the money', ar: 'إعادة المبلغ' },
  giveSome: { en: 'Return part', ar: 'إعادة جزء' },
  object: { en: 'Object to the report', ar: 'الاعتراض على البلاغ' },
  objectHelp: {
    en: 'The money stays in your wallet while staff review both sides. Reversing it then takes two of them.',
    ar: 'يبقى المبلغ في محفظتك بينما يراجع موظفونا أقوال الطرفين، ولا يُعكس التحويل إلا بموافقة اثنين منهم.',
  },
  whyYours: { en: 'Why is this money yours?', ar: 'لماذا هذا المبلغ من حقك؟' },
  sendObjection: { en: 'Send the objection', ar: 'أرسل الاعتراض' },
  story: {
    waiting: {
      en: 'We asked the recipient to return the money. With no answer by {{until, when}}, our staff decide.',
      ar: 'طلبنا من المستلم إعادة المبلغ. إن لم يرد حتى {{until, when}} يبتّ موظفونا في البلاغ.',
    },
    answer: {
      en: 'The sender reported this transfer. Return it with these buttons only, never by a new transfer, or object by {{until, when}}.',
      ar: 'أبلغ المرسل عن هذا التحويل. أعد المبلغ من هنا فقط لا بتحويل جديد، أو اعترض قبل {{until, when}}.',
    },
    late: {
      en: 'The time to object has passed, and staff may reverse this transfer. You can still return it yourself.',
      ar: 'انتهت مهلة الاعتراض، وقد يعكس موظفونا هذا التحويل. ما زال بإمكانك إعادته بنفسك.',
    },
    contested: {
      en: 'The recipient objected. Our staff are reviewing the report, and will tell you both.',
      ar: 'اعترض المستلم على البلاغ. يراجعه موظفونا وسيبلغون الطرفين بالقرار.',
    },
    objected: {
      en: 'We have your objection. The money stays in your wallet while our staff review it, and they will tell you both.',
      ar: 'وصلنا اعتراضك. يبقى المبلغ في محفظتك بينما يراجعه موظفونا، وسيبلغون الطرفين بالقرار.',
    },
    returned: { en: 'The money went back to its sender.', ar: 'أُعيد المبلغ إلى مرسله.' },
    reversed: {
      en: 'Our staff reversed the transfer. What went back to its sender is listed below.',
      ar: 'عكس موظفونا التحويل، وتجد أدناه ما عاد إلى مرسله.',
    },
    dismissed: {
      en: 'The transfer stands. The reason:',
      ar: 'يبقى التحويل كما هو. السبب:',
    },
    cancelled: {
      en: 'The report was withdrawn, and the transfer stands.',
      ar: 'سُحب البلاغ ويبقى التحويل كما هو.',
    },
  },
} satisfies Strings;

export const statement = {
  format: { en: 'Format', ar: 'الصيغة' },
  pdf: {
    name: { en: 'PDF', ar: 'ملف PDF' },
    help: {
      en: 'Your name and wallet number, and for each balance its rows and totals.',
      ar: 'فيه اسمك ورقم محفظتك، وعمليات كل رصيد ومجاميعه.',
    },
    action: { en: 'Share the PDF', ar: 'مشاركة ملف PDF' },
  },
  paper: {
    name: { en: 'Print', ar: 'طباعة' },
    help: {
      en: 'The print dialog can also save it as a PDF.',
      ar: 'يمكنك من نافذة الطباعة حفظه ملف PDF أيضًا.',
    },
    action: { en: 'Print the statement', ar: 'طباعة الكشف' },
  },
  sheet: {
    name: { en: 'Spreadsheet', ar: 'جدول بيانات' },
    help: { en: 'A CSV file, which opens in Excel.', ar: 'ملف CSV يُفتح في Excel.' },
    action: { en: 'Download the statement', ar: 'تنزيل الكشف' },
  },
  today: { en: 'Today', ar: 'اليوم' },
  period: { en: 'Period', ar: 'الفترة' },
  thisMonth: { en: 'This month', ar: 'هذا الشهر' },
  lastMonth: { en: 'Last month', ar: 'الشهر الماضي' },
  threeMonths: { en: 'Last 3 months', ar: 'آخر 3 أشهر' },
  thisYear: { en: 'This year', ar: 'هذه السنة' },
  from: { en: 'First day', ar: 'من تاريخ' },
  to: { en: 'Last day', ar: 'إلى تاريخ' },
  separator: { en: 'Column separator', ar: 'فاصل الأعمدة' },
  comma: { en: 'Comma', ar: 'فاصلة' },
  semicolon: { en: 'Semicolon', ar: 'فاصلة منقوطة' },
  separatorHelp: {
    en: 'If Excel shows everything in one column, choose the other one.',
    ar: 'إن ظهرت البيانات كلها في عمود واحد، فاختر الفاصل الآخر.',
  },
  decimal: { en: 'Decimal mark', ar: 'العلامة العشرية' },
  decimalHelp: {
    en: 'If Excel does not add up the amounts, choose the other one.',
    ar: 'إن لم يجمع Excel المبالغ، فاختر العلامة الأخرى.',
  },
  offline: {
    en: 'You are offline. Connect to download the statement.',
    ar: 'أنت غير متصل. اتصل بالإنترنت لتنزيل الكشف.',
  },
} satisfies Strings;
