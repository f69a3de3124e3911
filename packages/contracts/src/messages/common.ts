import type { Messages } from './phrase';

export const commonMessages = {
  refusals: {
    invalid: { status: 400, en: 'Check what you entered.', ar: 'راجع البيانات التي أدخلتها.' },
    signed_out: { status: 401, en: 'Sign in to go on.', ar: 'سجّل الدخول للمتابعة.' },
    forbidden: {
      status: 403,
      en: 'You are not allowed to do this.',
      ar: 'لا تملك صلاحية هذا الإجراء.',
    },
    own_case: {
      status: 403,
      en: 'Another operator must decide this case.',
      ar: 'يجب أن يبتّ في هذه الحالة موظف آخر.',
    },
    blocked: {
      status: 403,
      en: 'You cannot reach this person.',
      ar: 'لا يمكنك التواصل مع هذا الشخص.',
    },
    suspended: {
      status: 403,
      en: 'Your posting is paused until {{until, when}}.',
      ar: 'النشر موقوف لحسابك حتى {{until, when}}.',
    },
    account_closing: {
      status: 403,
      en: 'This account is closing. You can only cash out.',
      ar: 'هذا الحساب قيد الإغلاق. يمكنك سحب رصيدك فقط.',
    },
    not_found: { status: 404, en: 'This is no longer available.', ar: 'هذا العنصر لم يعد متاحًا.' },
    conflict: {
      status: 409,
      en: 'This has just changed. Look again.',
      ar: 'تغيّرت الحالة للتو. راجعها من جديد.',
    },
    closed: { status: 409, en: 'This has closed.', ar: 'أُغلق ولم يعد متاحًا.' },
    too_large: { status: 413, en: 'This is too large to send.', ar: 'الحجم أكبر من المسموح به.' },
    rate_limited: {
      status: 429,
      en: 'Too many tries. Try again in {{retryAfterSec, wait}}.',
      ar: 'محاولات كثيرة. أعد المحاولة بعد {{retryAfterSec, wait}}.',
    },
    server_error: {
      status: 500,
      en: 'Something went wrong on our side. Try again.',
      ar: 'حدث خلل عندنا. حاول مرة أخرى.',
    },
    unavailable: {
      status: 503,
      en: 'The service is busy. Try again in a moment.',
      ar: 'الخدمة مشغولة الآن. حاول بعد قليل.',
    },
    // Raised by clients, never by the server.
    camera_denied: {
      status: 403,
      en: 'Allow the camera in your phone settings, or choose a saved file.',
      ar: 'اسمح باستخدام الكاميرا من إعدادات الهاتف، أو اختر ملفًا محفوظًا.',
    },
    unreachable: {
      status: 504,
      en: 'We could not reach the server. Check your connection and try again.',
      ar: 'تعذّر الوصول إلى الخادم. تحقّق من اتصالك وحاول مرة أخرى.',
    },
  },
  causes: {
    required: { en: 'This is required.', ar: 'هذا الحقل مطلوب.' },
    bad_value: { en: 'This value is not valid.', ar: 'هذه القيمة غير صالحة.' },
    bad_characters: {
      en: 'This has a character that cannot be saved.',
      ar: 'يحتوي النص على رمز لا يمكن حفظه.',
    },
    too_short: {
      en: 'Too short. The least is {{limit}} letters.',
      ar: 'النص قصير. أقل عدد للحروف {{limit}}.',
    },
    too_long: {
      en: 'Too long. The most is {{limit}} letters.',
      ar: 'النص طويل. أقصى عدد للحروف {{limit}}.',
    },
    too_small: { en: 'The least allowed is {{limit}}.', ar: 'أقل قيمة مسموح بها {{limit}}.' },
    too_big: { en: 'The most allowed is {{limit}}.', ar: 'أكبر قيمة مسموح بها {{limit}}.' },
    too_few: { en: 'Add at least {{limit}}.', ar: 'أضف {{limit}} على الأقل.' },
    too_many: { en: 'No more than {{limit}}.', ar: 'الحد الأقصى {{limit}}.' },
    whole_number: { en: 'Enter a whole number.', ar: 'أدخل عددًا صحيحًا.' },
    must_be_future: { en: 'Choose a time in the future.', ar: 'اختر وقتًا في المستقبل.' },
    must_be_past: { en: 'Choose a date in the past.', ar: 'اختر تاريخًا في الماضي.' },
    six_digits: { en: 'Enter 6 digits.', ar: 'أدخل 6 أرقام.' },
    pin_weak: {
      en: 'This PIN is easy to guess. Avoid runs and one repeated digit.',
      ar: 'هذا الرمز سهل التخمين. تجنّب الأرقام المتتالية أو المكررة.',
    },
    email_malformed: {
      en: 'Enter an address like name@example.com.',
      ar: 'أدخل بريدًا صحيحًا مثل name@example.com.',
    },
    phone_malformed: {
      en: 'Enter a 10-digit mobile number starting with 091 to 096.',
      ar: 'أدخل رقم نقّال من 10 أرقام يبدأ بـ 091 إلى 096.',
    },
    phone_not_mobile: {
      en: 'This is a landline. Enter a mobile number.',
      ar: 'هذا رقم هاتف أرضي. أدخل رقم نقّال.',
    },
    phone_foreign: {
      en: 'Only Libyan numbers (+218) work here.',
      ar: 'الخدمة متاحة للأرقام الليبية فقط.',
    },
    amount_malformed: { en: 'Enter an amount like 40 or 12.5.', ar: 'أدخل مبلغًا مثل 40 أو 12.5.' },
    amount_zero: {
      en: 'The amount must be more than zero.',
      ar: 'يجب أن يكون المبلغ أكبر من صفر.',
    },
    amount_too_precise: {
      en: 'The smallest unit is one dirham (0.001).',
      ar: 'أصغر وحدة هي الدرهم (0.001).',
    },
    amount_too_big: { en: 'This amount is too large.', ar: 'المبلغ أكبر من المسموح به.' },
    amount_ambiguous: { en: 'Which amount do you mean?', ar: 'أي مبلغ تقصد؟' },
    file_unreadable: {
      en: 'We could not open this file. Choose a JPEG or PNG photo.',
      ar: 'تعذّر فتح هذا الملف. اختر صورة بصيغة JPEG أو PNG.',
    },
    upload_missing: {
      en: 'This file is no longer on the server. Add it again.',
      ar: 'لم يعد هذا الملف على الخادم. أضفه من جديد.',
    },
  },
  notices: {},
} satisfies Messages;
