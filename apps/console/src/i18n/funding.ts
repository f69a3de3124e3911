import type { Strings } from '@lcs/client/translations';

export const funding = {
  search: { en: 'Reference, phone or wallet number', ar: 'الرقم المرجعي أو الهاتف أو رقم المحفظة' },
  noMatch: { en: 'Nothing has this reference or number.', ar: 'لا يوجد طلب بهذا الرقم.' },
  reference: { en: 'Reference', ar: 'الرقم المرجعي' },
  bankRef: { en: 'Bank reference', ar: 'مرجع المصرف' },
  iban: { en: 'IBAN', ar: 'رقم الآيبان' },
  dinarsAndDirhams: {
    en: '{{dinars}} LYD and {{dirhams}} dirhams',
    ar: '{{dinars}} د.ل و{{dirhams}} درهم',
  },
  nameAr: { en: 'Name in Arabic', ar: 'الاسم بالعربية' },
  nameEn: { en: 'Name in English', ar: 'الاسم بالإنجليزية' },
  topUps: {
    title: { en: 'Top-ups', ar: 'طلبات الشحن' },
    credit: { en: 'Credit', ar: 'إضافة للرصيد' },
    arrived: { en: 'Amount that arrived (LYD)', ar: 'المبلغ الواصل فعلًا (د.ل)' },
    arrivedHint: {
      en: 'Copy it from the bank’s statement. The user declared {{amount, money}}.',
      ar: 'انقله من كشف المصرف. صرّح المستخدم بمبلغ {{amount, money}}.',
    },
    more: {
      en: 'You are crediting {{amount, money}}, which is {{difference, money}} more than declared.',
      ar: 'ستضيف {{amount, money}}، وهو أكثر من المصرّح به بمقدار {{difference, money}}.',
    },
    less: {
      en: 'You are crediting {{amount, money}}, which is {{difference, money}} less than declared.',
      ar: 'ستضيف {{amount, money}}، وهو أقل من المصرّح به بمقدار {{difference, money}}.',
    },
    bankRefHint: { en: 'Each reference works once.', ar: 'يُقبل كل مرجع مرة واحدة.' },
    thresholds: {
      en: 'A second operator must approve past {{toOneUser, money}} a day to one user, or {{byOneOperator, money}} a day from one operator.',
      ar: 'تلزم موافقة موظف ثانٍ بعد {{toOneUser, money}} في اليوم لمستخدم واحد، أو {{byOneOperator, money}} في اليوم من موظف واحد.',
    },
    held: {
      en: 'Not credited yet: another operator must approve it.',
      ar: 'لم يُضف المبلغ بعد: تلزم موافقة موظف آخر.',
    },
    declared: { en: 'Declared: {{amount, money}}', ar: 'المصرّح به: {{amount, money}}' },
    checkStatement: {
      en: 'Check the amount and the bank reference against the statement yourself.',
      ar: 'طابق المبلغ ومرجع المصرف مع الكشف بنفسك.',
    },
    sendBack: { en: 'Send back', ar: 'إعادة للتصحيح' },
  },
  cashOuts: {
    title: { en: 'Cash-outs', ar: 'طلبات السحب' },
    method: { en: 'Paid by', ar: 'طريقة الصرف' },
    bank: { en: 'Bank deposit', ar: 'إيداع مصرفي' },
    cash: { en: 'Cash pickup', ar: 'استلام نقدي' },
    giftBalance: { en: 'From the gift balance', ar: 'من رصيد الهدايا' },
    balance: { en: 'From the main balance', ar: 'من الرصيد الأساسي' },
    until: { en: 'Until {{expiresAt, when}}', ar: 'حتى {{expiresAt, when}}' },
    approves: {
      bank: {
        en: 'Next, have the bank send it, and record the transfer under Approved.',
        ar: 'بعد الموافقة اطلب من المصرف إرسال المبلغ، ثم سجّل الحوالة في «تمت الموافقة».',
      },
      cash: {
        en: 'The user gets a pickup code, to show when they collect the cash.',
        ar: 'يصل إلى المستخدم رمز يقدّمه عند استلام المبلغ.',
      },
    },
    deposit: { en: 'Record the transfer', ar: 'تسجيل الحوالة' },
    depositHint: {
      en: 'From the bank’s confirmation, once it has sent the money.',
      ar: 'من إشعار المصرف، بعد أن يرسل المبلغ.',
    },
    handOver: { en: 'Pay in cash', ar: 'الصرف نقدًا' },
    pickupCode: { en: 'Pickup code', ar: 'رمز الاستلام' },
    pickupHint: {
      en: 'Ask the customer for it. Hand the cash over only once it is accepted.',
      ar: 'اطلبه من العميل، ولا تسلّم المبلغ إلا بعد قبول الرمز.',
    },
    bounce: { en: 'Bank returned it', ar: 'أعادها المصرف' },
    refunds: {
      en: 'The money goes back to the user, who reads your reason.',
      ar: 'يعود المبلغ إلى المستخدم، ويطّلع على السبب الذي تكتبه.',
    },
  },
  gifts: {
    title: { en: 'Gift catalogue', ar: 'قائمة الهدايا' },
    add: { en: 'Add a gift', ar: 'إضافة هدية' },
    none: { en: 'No gifts yet. Add the first.', ar: 'لا هدايا بعد. أضف أول هدية.' },
    price: { en: 'Price', ar: 'السعر' },
    typedPrice: { en: 'Price (LYD)', ar: 'السعر (د.ل)' },
    priceHint: {
      en: 'Gifts already sent keep their price and rate.',
      ar: 'تحتفظ الهدايا المرسلة بسعرها ونسبتها.',
    },
    cashable: { en: 'Cashable', ar: 'قابلة للسحب' },
    keepsake: { en: 'Not cashable', ar: 'غير قابلة للسحب' },
    rate: { en: 'Cash rate', ar: 'نسبة المستلم' },
    rateHint: {
      en: 'At 0.7 the recipient gets 70% of the price.',
      ar: 'عند 0.7 يحصل المستلم على 70% من السعر.',
    },
    earned: { en: 'Recipient gets', ar: 'يصل إلى المستلم' },
    offered: { en: 'On offer', ar: 'معروضة' },
    withdrawn: { en: 'Off offer', ar: 'غير معروضة' },
    drawing: { en: 'Drawing', ar: 'الرسم' },
    drawings: {
      jasmine: { en: 'Jasmine', ar: 'ياسمين' },
      olive: { en: 'Olive branch', ar: 'غصن زيتون' },
      tea: { en: 'Tea', ar: 'شاي' },
      palm: { en: 'Palm', ar: 'نخلة' },
      lantern: { en: 'Lantern', ar: 'فانوس' },
      camel: { en: 'Camel', ar: 'جمل' },
      arch: { en: 'Arch', ar: 'قوس' },
      castle: { en: 'Castle', ar: 'قلعة' },
      parcel: { en: 'Parcel', ar: 'علبة هدية' },
    },
  },
  partners: {
    title: { en: 'Banks and agents', ar: 'المصارف والوكلاء' },
    add: { en: 'Add a bank or agent', ar: 'إضافة مصرف أو وكيل' },
    none: {
      en: 'No partners yet, so users have nowhere to pay in. Add the first.',
      ar: 'لا شركاء بعد، فلا يجد المستخدمون أين يودعون. أضف أول شريك.',
    },
    kind: { en: 'Kind', ar: 'النوع' },
    bank: { en: 'Bank', ar: 'مصرف' },
    agent: { en: 'Agent', ar: 'وكيل' },
    everywhere: { en: 'All cities', ar: 'كل المدن' },
    directionsAr: { en: 'Address and hours in Arabic', ar: 'العنوان والمواعيد بالعربية' },
    directionsEn: { en: 'Address and hours in English', ar: 'العنوان والمواعيد بالإنجليزية' },
    ibanHint: {
      en: 'Optional. Users send their deposits to it.',
      ar: 'اختياري. يحوّل المستخدمون إيداعاتهم إليه.',
    },
  },
} satisfies Strings;
