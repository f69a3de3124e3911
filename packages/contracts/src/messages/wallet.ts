import type { Messages } from './phrase';

export const walletMessages = {
  refusals: {
    insufficient_balance: { status: 409, en: 'Insufficient balance.', ar: 'رصيدك غير كافٍ.' },
    limit_exceeded: {
      status: 409,
      en: 'This is over your daily limit. {{remaining, money}} is left today.',
      ar: 'المبلغ يتجاوز حدّك اليومي. المتبقي لك اليوم {{remaining, money}}.',
    },
    return_too_large: {
      status: 409,
      en: 'Only {{remaining, money}} of this payment is left to return.',
      ar: 'المتبقي للإعادة من هذه العملية {{remaining, money}} فقط.',
    },
    key_reused: {
      status: 409,
      en: 'This payment was already sent with other details.',
      ar: 'أُرسلت هذه العملية من قبل ببيانات أخرى.',
    },
    key_void: {
      status: 409,
      en: 'This payment was cancelled and no money moved.',
      ar: 'أُلغيت هذه العملية ولم يُخصم أي مبلغ.',
    },
    unknown_recipient: {
      status: 404,
      en: 'No wallet has this number.',
      ar: 'لا توجد محفظة بهذا الرقم.',
    },
    request_waiting: {
      status: 409,
      en: 'You already have a request waiting with this person. Cancel it to send another.',
      ar: 'لديك طلب ينتظر رد هذا الشخص. ألغِه لترسل طلبًا آخر.',
    },
    request_closed: {
      status: 409,
      en: 'This request is no longer open.',
      ar: 'لم يعد هذا الطلب مفتوحًا.',
    },
    transfer_reported: {
      status: 409,
      en: 'You have already reported this transfer.',
      ar: 'سبق أن أبلغت عن هذا التحويل.',
    },
    transfer_returned: {
      status: 409,
      en: 'This transfer has already come back to you.',
      ar: 'عاد إليك هذا التحويل من قبل.',
    },
    statement_too_long: {
      status: 413,
      en: 'This period has more than {{limit}} transactions. Choose a shorter one, or take the spreadsheet.',
      ar: 'في هذه الفترة أكثر من {{limit}} عملية. اختر فترة أقصر، أو نزّل جدول البيانات.',
    },
    objection_late: {
      status: 409,
      en: 'The time to object has passed.',
      ar: 'انتهت مهلة الاعتراض.',
    },
    recipient_may_object: {
      status: 409,
      en: 'The recipient can still answer until {{until, when}}.',
      ar: 'ما زال بإمكان المستلم الرد حتى {{until, when}}.',
    },
    recipient_cannot_cover: {
      status: 409,
      en: "The recipient's balance does not cover this amount.",
      ar: 'رصيد المستلم لا يغطي هذا المبلغ.',
    },
    // Raised by the app, never by the server.
    payment_offline: {
      status: 409,
      en: 'You are offline. Payments need a connection.',
      ar: 'أنت غير متصل. تحتاج العمليات المالية إلى اتصال بالإنترنت.',
    },
    payment_not_saved: {
      status: 409,
      en: 'Nothing was sent, because this phone could not save the payment. Free some space and try again.',
      ar: 'لم نرسل شيئًا لأن الهاتف لم يتمكن من حفظ العملية. أفرغ بعض المساحة وحاول مرة أخرى.',
    },
    contacts_denied: {
      status: 403,
      en: 'Allow contacts in your phone settings, or type the number.',
      ar: 'اسمح بالوصول إلى جهات الاتصال من إعدادات الهاتف، أو اكتب الرقم.',
    },
    download_failed: {
      status: 504,
      en: 'The file did not download. Check your connection and try again in a moment.',
      ar: 'تعذّر تنزيل الملف. تحقّق من اتصالك وحاول بعد قليل.',
    },
  },
  causes: {
    range_reversed: {
      en: 'The last day cannot come before the first.',
      ar: 'لا يمكن أن يسبق تاريخ النهاية تاريخ البداية.',
    },
    recipient_is_self: { en: 'This is your own wallet.', ar: 'هذه محفظتك أنت.' },
    amount_over_any_limit: {
      en: 'This is more than anyone may pay in one day.',
      ar: 'هذا المبلغ أكبر مما يُسمح لأي شخص بدفعه في يوم واحد.',
    },
    wallet_number_length: {
      en: 'A wallet number has 8 digits. A mobile number has 10, starting with 09.',
      ar: 'رقم المحفظة 8 أرقام، ورقم النقّال 10 أرقام تبدأ بـ 09.',
    },
    wallet_number_mistyped: {
      en: 'This wallet number has a mistyped digit.',
      ar: 'في رقم المحفظة خطأ. راجع الأرقام.',
    },
  },
  notices: {
    money_received: {
      en: 'You received {{amount, money}} from {{name}}.',
      ar: 'وصلك {{amount, money}} من {{name}}.',
    },
    money_sent: {
      en: 'You sent {{amount, money}} to {{name}}.',
      ar: 'أرسلت {{amount, money}} إلى {{name}}.',
    },
    money_refunded: {
      en: '{{name}} refunded {{amount, money}} to you.',
      ar: 'أُعيد إليك {{amount, money}} من {{name}}.',
    },
    money_received_many: {
      en: 'You received {{amount, money}} from {{name}}, in {{count}} transfers.',
      ar: 'وصلك {{amount, money}} من {{name}}، في تحويلات عددها {{count}}.',
    },
    money_sent_many: {
      en: 'You sent {{amount, money}} to {{name}}, in {{count}} transfers.',
      ar: 'أرسلت {{amount, money}} إلى {{name}}، في تحويلات عددها {{count}}.',
    },
    money_refunded_many: {
      en: '{{name}} refunded {{amount, money}} to you, in {{count}} parts.',
      ar: 'أُعيد إليك {{amount, money}} من {{name}}، على دفعات عددها {{count}}.',
    },
    gift_received_many: {
      en: 'You were sent {{count}} gifts, the latest by {{name}}.',
      ar: 'وصلتك هدايا عددها {{count}}، آخرها من {{name}}.',
    },
    gift_earned_many: {
      en: 'You were sent {{count}} gifts, the latest by {{name}}. Your gift balance grew by {{amount, money}}.',
      ar: 'وصلتك هدايا عددها {{count}}، آخرها من {{name}}. زاد رصيد هداياك {{amount, money}}.',
    },
    money_held: {
      en: '{{amount, money}} in your wallet is on hold over a report, until {{until, when}} at the latest.',
      ar: 'حُجز {{amount, money}} في محفظتك بسبب بلاغ، حتى {{until, when}} على أبعد تقدير.',
    },
    hold_lifted: {
      en: 'The hold on {{amount, money}} has been lifted. The report is still open.',
      ar: 'رُفع الحجز عن {{amount, money}}، وما زال البلاغ مفتوحًا.',
    },
    payment_requested: {
      en: '{{name}} asks you for {{amount, money}}.',
      ar: 'وصلك طلب دفع بمبلغ {{amount, money}} من {{name}}.',
    },
    payment_request_declined_by: {
      en: '{{name}} declined your request for {{amount, money}}.',
      ar: 'رُفض طلبك لمبلغ {{amount, money}} من قِبل {{name}}.',
    },
    // Stored notices of this kind hold no name.
    payment_request_declined: {
      en: 'Your request for {{amount, money}} was declined.',
      ar: 'رُفض طلبك لمبلغ {{amount, money}}.',
    },
    mistake_reported: {
      en: 'A transfer of {{amount, money}} to you was reported. Return it, or object by {{until, when}}.',
      ar: 'وصلنا بلاغ عن تحويل إليك بمبلغ {{amount, money}}. أعد المبلغ أو اعترض قبل {{until, when}}.',
    },
    mistake_contested: {
      en: 'The recipient objected to your report on {{amount, money}}. Our staff will decide.',
      ar: 'اعترض المستلم على بلاغك بشأن {{amount, money}}. سيبتّ موظفونا في الأمر.',
    },
    mistake_withdrawn: {
      en: 'The report on the transfer of {{amount, money}} was withdrawn. The money stays yours.',
      ar: 'سُحب البلاغ عن تحويل {{amount, money}}، والمبلغ باقٍ لك.',
    },
    mistake_refunded: {
      en: '{{amount, money}} of the transfer that you reported is back in your wallet.',
      ar: 'عاد إلى محفظتك {{amount, money}} من التحويل الذي أبلغت عنه.',
    },
    mistake_reversed: {
      en: 'After review, {{amount, money}} of a reported transfer went back to its sender.',
      ar: 'بعد المراجعة، أُعيد إلى المُرسل {{amount, money}} من التحويل المُبلَّغ عنه.',
    },
    mistake_dismissed: {
      en: 'After review, the transfer of {{amount, money}} stands.',
      ar: 'بعد المراجعة، يبقى تحويل {{amount, money}} كما هو.',
    },
  },
} satisfies Messages;
