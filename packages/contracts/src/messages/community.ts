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
    post_removed: {
      status: 409,
      en: 'Staff removed this, so it cannot be changed. You can appeal in Settings.',
      ar: 'أزالت الإدارة هذا المنشور، فلا يمكن تعديله. يمكنك الاعتراض من الإعدادات.',
    },
    founder_stays: {
      status: 409,
      en: 'A founder cannot leave their group. You can delete it instead.',
      ar: 'لا يمكن للمؤسس مغادرة مجموعته. يمكنك حذفها بدلًا من ذلك.',
    },
    removed_from_group: {
      status: 403,
      en: 'The founder removed you from this group.',
      ar: 'أزالك المؤسس من هذه المجموعة.',
    },
    poll_has_votes: {
      status: 409,
      en: 'People have voted in this poll, so it can no longer be changed or deleted.',
      ar: 'بدأ التصويت في هذا الاستطلاع، فلم يعد تعديله أو حذفه ممكنًا.',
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
    event_added: {
      en: 'A new event in your group: “{{post}}”, {{startsAt, when}}.',
      ar: 'فعالية جديدة في مجموعتك: «{{post}}»، {{startsAt, when}}.',
    },
    event_changed: {
      en: 'The time or place of “{{post}}” has changed.',
      ar: 'تغيّر موعد فعالية «{{post}}» أو مكانها.',
    },
    event_cancelled: { en: '“{{post}}” was cancelled.', ar: 'أُلغيت فعالية «{{post}}».' },
    group_deleted: { en: 'The group “{{post}}” was deleted.', ar: 'حُذفت مجموعة «{{post}}».' },
    member_removed: {
      en: 'The founder removed you from “{{post}}”.',
      ar: 'أزالك المؤسس من مجموعة «{{post}}».',
    },
    question_answered: {
      en: '{{name}} answered your question.',
      ar: 'إجابة جديدة عن سؤالك من {{name}}.',
    },
  },
} satisfies Messages;
