import type { Messages } from './phrase';

export const walletMessages = {
  refusals: {
    insufficient_balance: { status: 409, en: 'Insufficient balance.', ar: 'رصيدك غير كافٍ.' },
    limit_exceeded: {
      status: 409,
      en: 'This is over your daily limit. {{remaining, money}} is left today.',
      ar: 'المبلغ يتجاوز حدّك اليومي. المتبقي لك اليوم {{remaining, money}}.',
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
    payment_requested: {
      en: '{{name}} asks you for {{amount, money}}.',
      ar: 'وصلك طلب دفع بمبلغ {{amount, money}} من {{name}}.',
    },
    payment_request_declined: {
      en: 'Your request for {{amount, money}} was declined.',
      ar: 'رُفض طلبك لمبلغ {{amount, money}}.',
    },
    mistake_reported: {
      en: '{{name}} says that {{amount, money}} reached you by mistake. Return it, or object by {{until, when}}.',
      ar: 'وصلنا بلاغ من {{name}} بأن {{amount, money}} حُوّل إليك بالخطأ. أعد المبلغ أو اعترض قبل {{until, when}}.',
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
      en: 'Your mistaken transfer of {{amount, money}} is back in your wallet.',
      ar: 'عاد إلى محفظتك مبلغ {{amount, money}} الذي حوّلته بالخطأ.',
    },
    mistake_reversed: {
      en: 'After review, {{amount, money}} that reached you by mistake went back to its sender.',
      ar: 'بعد المراجعة، أُعيد إلى صاحبه مبلغ {{amount, money}} الذي وصلك بالخطأ.',
    },
    mistake_dismissed: {
      en: 'After review, the transfer of {{amount, money}} stands.',
      ar: 'بعد المراجعة، يبقى تحويل {{amount, money}} كما هو.',
    },
  },
} satisfies Messages;
