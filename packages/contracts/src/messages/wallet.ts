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
