import type { Messages, Phrase } from './phrase';

export const MOVEMENT_NAMES = {
  deposit: { en: 'Cash deposit', ar: 'إيداع نقدي' },
  pickup: { en: 'Cash pickup', ar: 'سحب نقدي' },
  float_in: { en: 'Float credited', ar: 'إضافة إلى العهدة' },
  float_out: { en: 'Float paid back', ar: 'ردّ من العهدة' },
  correction: { en: 'Correction', ar: 'تصحيح' },
} satisfies Record<string, Phrase>;

export const agentMessages = {
  refusals: {
    agent_unverified: {
      status: 409,
      en: 'Only a verified user with an open account can be an agent.',
      ar: 'لا يكون وكيلًا إلا مستخدم موثَّق حسابه مفتوح.',
    },
    already_agent: {
      status: 409,
      en: 'This user is already the agent of another partner. End that first.',
      ar: 'هذا المستخدم وكيل لشريك آخر. أنهِ ذلك التكليف أولًا.',
    },
    agent_has_float: {
      status: 409,
      en: 'This agent still has float, or a payout of it under way. Pay it out first.',
      ar: 'ما زالت لهذا الوكيل عهدة أو حوالة منها لم تكتمل. اصرفها أولًا.',
    },
    agent_suspended: {
      status: 403,
      en: 'Your work as an agent is suspended. Call the bank desk.',
      ar: 'عملك وكيلًا موقوف. اتصل بقسم المالية.',
    },
    no_pickup: {
      status: 409,
      en: 'This customer has no cash pickup ready. Hand nothing over.',
      ar: 'ليس لهذا الزبون مبلغ جاهز للاستلام. لا تسلّم شيئًا.',
    },
    pickup_paid: {
      status: 409,
      en: 'This pickup of {{amount, money}} was already paid ({{paidAt, when}}). Do not pay it again. If you took it, it is on your day sheet.',
      ar: 'صُرف هذا المبلغ ({{amount, money}}) من قبل ({{paidAt, when}}). لا تصرفه مرة أخرى. إن كنت أنت من صرفه فستجده في يوميتك.',
    },
  },
  notices: {
    agent_appointed: {
      en: 'You are now an agent. Open this to take deposits and pay pickups.',
      ar: 'صرت وكيلًا. افتح الإشعار لتستقبل الإيداعات وتصرف السحوبات.',
    },
    agent_suspended: {
      en: 'Your work as an agent is suspended. Your float is safe. Reason: {{reason}}',
      ar: 'أُوقف عملك وكيلًا، وعهدتك محفوظة. السبب: {{reason}}',
    },
    agent_ended: {
      en: 'Your work as an agent has ended. Reason: {{reason}}',
      ar: 'انتهى عملك وكيلًا. السبب: {{reason}}',
    },
    float_credited: {
      en: '{{amount, money}} was added to your float.',
      ar: 'أُضيف {{amount, money}} إلى عهدتك.',
    },
  },
} satisfies Omit<Messages, 'causes'>;
