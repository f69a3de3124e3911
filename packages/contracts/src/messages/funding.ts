import { agentMessages } from './fundingAgents';
import { bankDeskRefusals } from './fundingDesk';
import type { Messages } from './phrase';

const belowMinimum = {
  en: 'The least you can cash out is {{minimum, money}}.',
  ar: 'أقل مبلغ يمكن سحبه {{minimum, money}}.',
};

export const fundingMessages = {
  refusals: {
    ...bankDeskRefusals,
    ...agentMessages.refusals,
    below_minimum: { status: 409, ...belowMinimum },
    balance_needs_verification: {
      status: 403,
      en: 'Verify your identity to cash out your main balance.',
      ar: 'وثّق هويتك لتسحب من رصيدك الأساسي.',
    },
    bank_ref_used: {
      status: 409,
      en: 'This bank reference has already been used.',
      ar: 'استُخدم هذا المرجع المصرفي من قبل.',
    },
    wrong_pickup_code: {
      status: 400,
      en: 'This is not the pickup code. Tries left: {{triesLeft}}.',
      ar: 'رمز الاستلام غير صحيح. المحاولات المتبقية: {{triesLeft}}.',
    },
    pickup_locked: {
      status: 409,
      en: 'Too many wrong codes. Hand nothing over: the money is back in the wallet, and its owner can ask again.',
      ar: 'تكرر إدخال رمز خاطئ. لا تسلّم شيئًا: عاد المبلغ إلى المحفظة، ولصاحبه أن يطلبه من جديد.',
    },
    owner_frozen: {
      status: 409,
      en: 'This wallet is frozen. Nothing is paid out of it until that is lifted.',
      ar: 'هذه المحفظة مجمّدة. لا يُصرف منها شيء حتى يُرفع التجميد.',
    },
    cashout_disputed: {
      status: 409,
      en: 'This cash-out is stopped while staff look into a reported transfer. Pay nothing for now.',
      ar: 'هذا السحب موقوف حتى يراجع الموظفون بلاغًا عن تحويل. لا تصرف شيئًا الآن.',
    },
    gift_changed: {
      status: 409,
      en: 'This gift has just changed. Check its price and value, then send it again.',
      ar: 'تغيّرت هذه الهدية للتو. راجع سعرها وقيمتها ثم أرسلها من جديد.',
    },
  },
  causes: {
    cashout_too_small: belowMinimum,
    cashout_too_big: {
      en: 'This balance has only {{available, money}}.',
      ar: 'المتاح في هذا الرصيد {{available, money}} فقط.',
    },
    iban_foreign: {
      en: 'Enter a Libyan IBAN. It starts with LY.',
      ar: 'أدخل رقم آيبان ليبيًا، ويبدأ بالحرفين LY.',
    },
    iban_length: {
      en: 'A Libyan IBAN is LY followed by 23 digits.',
      ar: 'الآيبان الليبي حرفا LY يليهما 23 رقمًا.',
    },
    iban_mistyped: {
      en: 'This IBAN has a mistyped digit. Check it against your bank papers.',
      ar: 'في رقم الآيبان خطأ. طابقه مع أوراق مصرفك.',
    },
    reason_for_flagged: {
      en: 'This cash-out is flagged. Write what you checked before you approve it.',
      ar: 'على هذا السحب إشارة تحذير. اكتب ما تحققت منه قبل الموافقة.',
    },
    numo_unreadable: {
      en: "This is not a bank account's NUMO code, or it is damaged.",
      ar: 'هذا ليس رمز «نمو» لحساب مصرفي، أو أنه تالف.',
    },
    numo_alias: {
      en: 'This code holds an alias and no IBAN. Type the IBAN instead.',
      ar: 'يحمل هذا الرمز اسمًا مستعارًا بلا آيبان. اكتب رقم الآيبان.',
    },
    pickup_code_malformed: { en: 'Enter the 8-digit code.', ar: 'أدخل الرمز المكوّن من 8 أرقام.' },
    rate_malformed: {
      en: 'Enter a rate from 0 to 1, with up to four decimals.',
      ar: 'أدخل نسبة من 0 إلى 1، بأربع خانات عشرية على الأكثر.',
    },
    rate_missing: {
      en: 'A cashable gift needs a rate above zero.',
      ar: 'الهدية القابلة للسحب تحتاج إلى نسبة أكبر من صفر.',
    },
    gift_to_self: { en: 'You cannot send yourself a gift.', ar: 'لا يمكنك إهداء نفسك.' },
  },
  notices: {
    ...agentMessages.notices,
    credit_corrected: {
      en: '{{amount, money}} was credited to you by mistake, and has been taken back. Reason: {{reason}}',
      ar: 'أُضيف {{amount, money}} إلى رصيدك بالخطأ، وقد استُرجع. السبب: {{reason}}',
    },
    topup_credited: {
      en: 'Your top-up arrived: {{amount, money}} was added to your balance.',
      ar: 'وصل إيداعك، وأُضيف {{amount, money}} إلى رصيدك.',
    },
    gift_received: {
      en: '{{name}} sent you a gift: {{giftEn}}.',
      ar: 'وصلتك هدية من {{name}}: {{giftAr}}.',
    },
    gift_earned: {
      en: '{{name}} sent you a gift: {{giftEn}}. Your gift balance grew by {{amount, money}}.',
      ar: 'وصلتك هدية من {{name}}: {{giftAr}}. زاد رصيد هداياك {{amount, money}}.',
    },
    cashout_approved: {
      en: 'Your cash-out of {{amount, money}} is approved and on its way to your bank.',
      ar: 'تمت الموافقة على سحب {{amount, money}}، وهو في طريقه إلى مصرفك.',
    },
    cashout_ready: {
      en: 'Your {{amount, money}} is ready to collect. Open this to see the pickup code.',
      ar: 'مبلغ {{amount, money}} جاهز للاستلام. افتح الإشعار لترى رمز الاستلام.',
    },
    cashout_locked: {
      en: 'Your pickup code was stopped after too many wrong tries. {{amount, money}} is back in your wallet, and you can ask again.',
      ar: 'أُوقف رمز الاستلام بعد محاولات خاطئة متكررة. عاد {{amount, money}} إلى محفظتك، ويمكنك طلبه من جديد.',
    },
    cashout_paid: {
      en: 'Your cash-out of {{amount, money}} has been paid.',
      ar: 'تم صرف سحبك بمبلغ {{amount, money}}.',
    },
    cashout_rejected: {
      en: 'Your cash-out was rejected, and {{amount, money}} is back in your wallet. Reason: {{reason}}',
      ar: 'رُفض طلب السحب وعاد {{amount, money}} إلى محفظتك. السبب: {{reason}}',
    },
    cashout_bounced: {
      en: 'The bank returned your cash-out, and {{amount, money}} is back in your wallet. Reason: {{reason}}',
      ar: 'أعاد المصرف الحوالة وعاد {{amount, money}} إلى محفظتك. السبب: {{reason}}',
    },
    cashout_expired: {
      en: 'Your pickup code ran out, and {{amount, money}} is back in your wallet.',
      ar: 'انتهت مدة رمز الاستلام وعاد {{amount, money}} إلى محفظتك.',
    },
  },
} satisfies Messages;
