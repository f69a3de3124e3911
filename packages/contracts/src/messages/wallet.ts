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
  },
} satisfies Messages;
