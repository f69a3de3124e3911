import type { Strings } from '@lcs/client/translations';
import { agent } from './fundingAgent';

const partners = {
  title: { en: 'Banks and agents', ar: 'المصارف والوكلاء' },
  help: { en: 'Addresses, hours and account numbers', ar: 'العناوين والمواعيد وأرقام الحسابات' },
  bank: { en: 'Bank', ar: 'مصرف' },
  agent: { en: 'Agent', ar: 'وكيل' },
  all: { bank: { en: 'Banks', ar: 'المصارف' }, agent: { en: 'Agents', ar: 'الوكلاء' } },
  everywhere: { en: 'All cities', ar: 'كل المدن' },
  copyIban: { en: 'Copy the IBAN', ar: 'نسخ الآيبان' },
  call: { en: 'Call {{number}}', ar: 'اتصل: {{number}}' },
  instant: {
    en: 'Cash in and out at once. To pay in, just give your phone number.',
    ar: 'إيداع وسحب نقدي فوري. للإيداع يكفي أن تعطي رقم هاتفك.',
  },
  numo: { en: 'NUMO code for this deposit', ar: 'رمز «نمو» لهذا الإيداع' },
  numoHelp: {
    en: 'Scan it in your bank’s app. It holds the account, the amount and your reference.',
    ar: 'امسحه بتطبيق مصرفك. فيه رقم الحساب والمبلغ ورقمك المرجعي.',
  },
  noneIn: {
    en: 'We have no partner in {{city}} yet. Look for one in a nearby city.',
    ar: 'لا يوجد لنا شريك في {{city}} بعد. ابحث في مدينة قريبة.',
  },
  none: { en: 'No partners listed yet', ar: 'لم يُضف شركاء بعد' },
  noneHelp: {
    en: 'Look here again before you pay anything in.',
    ar: 'راجع هذه القائمة لاحقًا قبل أن تودع أي مبلغ.',
  },
} satisfies Strings;

const topUp = {
  title: { en: 'Top up', ar: 'شحن المحفظة' },
  intro: {
    en: 'Get a reference, then pay in with it at a partner bank. At an agent, your phone number is enough.',
    ar: 'احصل على رقم مرجعي، ثم أودع المبلغ به لدى مصرف شريك. وعند الوكيل يكفي رقم هاتفك.',
  },
  amount: { en: 'How much will you pay in?', ar: 'كم ستودع؟' },
  getReference: { en: 'Get a reference', ar: 'احصل على الرقم المرجعي' },
  mine: { en: 'My top-ups', ar: 'طلبات الشحن' },
  none: { en: 'No top-ups yet', ar: 'لا طلبات شحن بعد' },
  noneHelp: { en: 'Enter an amount above to start.', ar: 'أدخل مبلغًا في الأعلى لتبدأ.' },
  reference: { en: 'Deposit reference', ar: 'الرقم المرجعي للإيداع' },
  instructions: {
    en: 'Write it on the deposit slip, or in the transfer’s note. Keep your receipt.',
    ar: 'اكتب هذا الرقم في قسيمة الإيداع أو في ملاحظة الحوالة، واحتفظ بإيصالك.',
  },
  shareText: {
    en: 'To top up my Citizen Services wallet, pay in {{amount, money}} with the reference {{ref}}',
    ar: 'لشحن محفظتي في خدمات المواطن، أودع {{amount, money}} بالرقم المرجعي {{ref}}',
  },
  where: { en: 'Where to pay in', ar: 'أين تودع' },
  differs: {
    en: 'You asked for {{amount, money}} and {{arrivedAmount, money}} arrived. We credit what arrives.',
    ar: 'طلبت {{amount, money}} ووصلنا {{arrivedAmount, money}}. نضيف إلى رصيدك ما يصل فعلًا.',
  },
  cancelHelp: {
    en: 'Cancel only if you have not paid the money in.',
    ar: 'ألغِ الطلب فقط إن لم تكن قد أودعت المبلغ.',
  },
  status: {
    pending: { en: 'Unpaid', ar: 'بانتظار الإيداع' },
    awaiting_approval: { en: 'Being checked', ar: 'قيد التدقيق' },
    credited: { en: 'Credited', ar: 'أُضيف للرصيد' },
    cancelled: { en: 'Cancelled', ar: 'ملغى' },
    expired: { en: 'Expired', ar: 'انتهت المدة' },
  },
  steps: {
    issued: { en: 'Reference issued', ar: 'صدر الرقم المرجعي' },
    payIn: { en: 'Pay the money in', ar: 'إيداع المبلغ' },
    payInHelp: { en: 'We will tell you as soon as it reaches us.', ar: 'سنخبرك فور وصوله إلينا.' },
    arrived: { en: 'Deposit received', ar: 'وصلنا الإيداع' },
    checking: { en: 'Being checked', ar: 'قيد التدقيق' },
    expired: { en: 'No deposit reached us in time', ar: 'لم يصلنا إيداع خلال المدة' },
    credit: { en: 'Adding it to your balance', ar: 'إضافة المبلغ إلى رصيدك' },
    secondCheck: {
      en: 'Our staff are checking your deposit. Do not pay it in again.',
      ar: 'يدقّق موظفونا إيداعك. لا تودِعه مرة أخرى.',
    },
    credited: { en: 'Added to your balance', ar: 'أُضيف المبلغ إلى رصيدك' },
    paidAnyway: {
      en: 'If you paid in with this reference, the money will still reach you.',
      ar: 'إن كنت قد أودعت بهذا الرقم فسيصلك المبلغ على كل حال.',
    },
  },
} satisfies Strings;

const cashOut = {
  title: { en: 'Cash out', ar: 'سحب الرصيد' },
  mine: { en: 'My cash-outs', ar: 'طلبات السحب' },
  another: { en: 'New cash-out', ar: 'طلب سحب جديد' },
  none: { en: 'No cash-outs yet', ar: 'لا طلبات سحب بعد' },
  noneHelp: {
    en: 'Each request appears here, with its status.',
    ar: 'يظهر هنا كل طلب ترسله مع حالته.',
  },
  source: { en: 'From', ar: 'السحب من' },
  verify: { en: 'Verify', ar: 'وثّق الآن' },
  minimum: { en: 'At least {{minimum, money}}.', ar: 'الحد الأدنى {{minimum, money}}.' },
  notYet: {
    en: 'You can cash out once this balance reaches {{minimum, money}}.',
    ar: 'يمكنك السحب حين يبلغ هذا الرصيد {{minimum, money}}.',
  },
  everything: { en: 'All of it', ar: 'الرصيد كله' },
  mostToday: { en: 'The most for today', ar: 'أقصى مبلغ اليوم' },
  noAgent: { en: 'We have no agent in {{city}} yet.', ar: 'ليس لنا وكيل في {{city}} بعد.' },
  method: { en: 'Receive it by', ar: 'طريقة الاستلام' },
  pickupTerms: {
    en: {
      one: 'Once approved, you get a code that lasts one day. Unused, the money comes back to you.',
      other:
        'Once approved, you get a code that lasts {{count}} days. Unused, the money comes back to you.',
    },
    ar: {
      zero: 'بعد الموافقة يصلك رمز استلام. إن لم تستعمله عاد إليك المبلغ.',
      one: 'بعد الموافقة يصلك رمز صالح يومًا واحدًا. إن لم تستعمله عاد إليك المبلغ.',
      two: 'بعد الموافقة يصلك رمز صالح يومين. إن لم تستعمله عاد إليك المبلغ.',
      few: 'بعد الموافقة يصلك رمز صالح {{count}} أيام. إن لم تستعمله عاد إليك المبلغ.',
      many: 'بعد الموافقة يصلك رمز صالح {{count}} يومًا. إن لم تستعمله عاد إليك المبلغ.',
      other: 'بعد الموافقة يصلك رمز صالح {{count}} يوم. إن لم تستعمله عاد إليك المبلغ.',
    },
  },
  savedAccounts: { en: 'Saved accounts', ar: 'الحسابات المحفوظة' },
  ibanHint: {
    en: 'Type its 23 digits, or paste it whole.',
    ar: 'اكتب أرقامه الـ23، أو الصقه كاملًا.',
  },
  accountName: { en: 'Account holder', ar: 'اسم صاحب الحساب' },
  accountNameHint: { en: 'As the bank has it.', ar: 'كما هو مسجّل لدى المصرف.' },
  saveAccount: { en: 'Save this account', ar: 'احفظ هذا الحساب' },
  forgetAccount: { en: 'Remove from saved accounts', ar: 'حذف من الحسابات المحفوظة' },
  request: { en: 'Request the cash-out', ar: 'أرسل طلب السحب' },
  inReview: { en: 'In review', ar: 'قيد المراجعة' },
  pickupCode: { en: 'Pickup code', ar: 'رمز الاستلام' },
  pickupQr: { en: 'Pickup code for the agent to scan', ar: 'رمز الاستلام ليمسحه الوكيل' },
  withBank: { en: 'The bank has the transfer now.', ar: 'الحوالة لدى المصرف الآن.' },
  scanNumo: { en: 'Scan a NUMO code', ar: 'امسح رمز «نمو»' },
  collectBy: {
    en: 'Let the agent scan this, or give your phone number and the code. It works once, until {{expiresAt, when}}.',
    ar: 'دع الوكيل يمسحه، أو أعطِه رقم هاتفك والرمز. يعمل مرة واحدة حتى {{expiresAt, when}}.',
  },
  keepSecret: {
    en: 'Show it only at the counter. We never ask for it by phone.',
    ar: 'لا تُظهره إلا عند الاستلام. لن نطلبه منك عبر الهاتف أبدًا.',
  },
  where: { en: 'Where to collect', ar: 'أين تستلم' },
  reference: { en: 'Reference', ar: 'الرقم المرجعي' },
  bankRef: { en: 'Bank’s reference', ar: 'مرجع المصرف' },
  cancelHelp: {
    en: 'The money goes straight back to your wallet.',
    ar: 'يعود المبلغ إلى محفظتك فورًا.',
  },
  bank: {
    name: { en: 'Bank deposit', ar: 'إيداع مصرفي' },
    help: { en: 'To a Libyan IBAN', ar: 'إلى حسابك المصرفي' },
    approved: { en: 'Being sent', ar: 'قيد التحويل' },
    payOut: { en: 'Transfer to your bank', ar: 'التحويل إلى مصرفك' },
    payOutHelp: { en: 'We will tell you when it has been sent.', ar: 'سنخبرك حين تُرسل الحوالة.' },
    paid: { en: 'Sent to your bank', ar: 'أُرسل المبلغ إلى مصرفك' },
  },
  cash: {
    name: { en: 'Cash pickup', ar: 'استلام نقدي' },
    help: { en: 'From an agent', ar: 'من وكيل معتمد' },
    approved: { en: 'Ready to collect', ar: 'جاهز للاستلام' },
    payOut: { en: 'Collect from an agent', ar: 'الاستلام من الوكيل' },
    payOutHelp: { en: 'Take the code above with you.', ar: 'خذ معك الرمز الظاهر في الأعلى.' },
    paid: { en: 'Cash collected', ar: 'استلمت المبلغ نقدًا' },
  },
  steps: {
    requested: { en: 'Requested, and the money set aside', ar: 'أُرسل الطلب وحُجز المبلغ' },
    review: { en: 'Review by our staff', ar: 'مراجعة الطلب' },
    reviewHelp: {
      en: 'You can cancel until it is approved.',
      ar: 'يمكنك الإلغاء ما لم تتم الموافقة.',
    },
    approved: { en: 'Approved', ar: 'تمت الموافقة' },
    rejected: { en: 'The request was rejected', ar: 'رُفض الطلب' },
    bounced: { en: 'The bank sent it back', ar: 'أعاد المصرف الحوالة' },
    locked: { en: 'Too many wrong codes were entered', ar: 'أُدخل رمز خاطئ مرات كثيرة' },
    expired: { en: 'The code ran out unused', ar: 'انتهت مدة الرمز دون استعمال' },
  },
  refunded: {
    float: { en: 'Back in your float', ar: 'عاد المبلغ إلى عهدتك' },
    giftBalance: { en: 'Back in your gift balance', ar: 'عاد المبلغ إلى رصيد الهدايا' },
    balance: { en: 'Back in your main balance', ar: 'عاد المبلغ إلى رصيدك الأساسي' },
  },
} satisfies Strings;

export const funding = {
  balance: { en: 'Main balance', ar: 'الرصيد الأساسي' },
  giftBalance: { en: 'Gift balance', ar: 'رصيد الهدايا' },
  float: { en: 'Float', ar: 'العهدة' },
  iban: { en: 'IBAN', ar: 'رقم الآيبان' },
  progress: { en: 'Progress', ar: 'مراحل الطلب' },
  cancel: { en: 'Cancel the request', ar: 'إلغاء الطلب' },
  cancelAsk: { en: 'Cancel this request?', ar: 'هل تلغي هذا الطلب؟' },
  cancelYes: { en: 'Yes, cancel it', ar: 'نعم، ألغِه' },
  youCancelled: { en: 'You cancelled the request', ar: 'ألغيت الطلب' },
  agent,
  partners,
  topUp,
  cashOut,
} satisfies Strings;
