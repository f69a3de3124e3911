import type { Messages } from './phrase';

export const communityMessages = {
  refusals: {
    chat_with_self: {
      status: 400,
      en: 'You cannot start a chat with yourself.',
      ar: 'لا يمكنك بدء محادثة مع نفسك.',
    },
    members_only: {
      status: 403,
      en: 'Join the group first.',
      ar: 'انضم إلى المجموعة أولًا.',
    },
    already_voted: {
      status: 409,
      en: 'You have already voted in this poll.',
      ar: 'سبق أن صوّتَّ في هذا الاستطلاع.',
    },
  },
  causes: {
    image_private_only: {
      en: 'Images can be sent only in private chats.',
      ar: 'تُرسل الصور في المحادثات الخاصة فقط.',
    },
    option_empty: {
      en: 'Fill in every option, or remove the empty ones.',
      ar: 'اكتب نص كل خيار، أو احذف الخيارات الفارغة.',
    },
    options_repeat: { en: 'Two options are the same.', ar: 'يوجد خياران متطابقان.' },
  },
  notices: {
    question_answered: {
      en: '{{name}} answered your question.',
      ar: 'إجابة جديدة عن سؤالك من {{name}}.',
    },
  },
} satisfies Messages;
