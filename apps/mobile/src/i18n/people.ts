import type { Strings } from '@lcs/client/translations';

export const people = {
  profile: { en: 'Profile', ar: 'الملف الشخصي' },
  joined: { en: 'Joined {{date}}', ar: 'انضم في {{date}}' },
  message: { en: 'Message', ar: 'مراسلة' },
  gift: { en: 'Gift', ar: 'إهداء' },
  videos: { en: 'Videos', ar: 'الفيديوهات' },
  introduction: { en: 'Photo and bio', ar: 'الصورة والنبذة' },
  editIntroduction: { en: 'Edit photo and bio', ar: 'تعديل الصورة والنبذة' },
  introductionHelp: {
    en: 'Everyone can see these. Both are optional.',
    ar: 'يراهما الجميع، وكلاهما اختياري.',
  },
  photo: { en: 'Profile photo', ar: 'الصورة الشخصية' },
  bio: { en: 'Bio', ar: 'نبذة عنك' },
  bioExample: {
    en: 'A carpenter from Gharyan, sharing what I know',
    ar: 'نجّار من غريان، أشارك ما تعلّمته',
  },
  report: {
    photo: { en: 'Report the photo', ar: 'الإبلاغ عن الصورة' },
    bio: { en: 'Report the bio', ar: 'الإبلاغ عن النبذة' },
  },
  ownProfile: {
    en: 'This is how others see you. They never see your phone number, e-mail or date of birth.',
    ar: 'هكذا يراك الآخرون. لا يظهر لهم رقم هاتفك ولا بريدك ولا تاريخ ميلادك.',
  },
  youBlocked: { en: 'You have blocked this person.', ar: 'لقد حظرت هذا الشخص.' },
  unreachable: { en: 'You cannot reach this person.', ar: 'لا يمكنك التواصل مع هذا الشخص.' },
  blockedPeople: { en: 'Blocked people', ar: 'المحظورون' },
  blockedOn: { en: 'Blocked: {{day}}', ar: 'تاريخ الحظر: {{day}}' },
  noneBlocked: { en: 'You have blocked no one', ar: 'لم تحظر أحدًا' },
  noneBlockedHelp: {
    en: 'If someone bothers you, open their profile and choose Block.',
    ar: 'إن أزعجك أحد فافتح ملفه الشخصي واختر «حظر».',
  },
  block: {
    action: { en: 'Block', ar: 'حظر' },
    question: { en: 'Block {{name}}?', ar: 'هل تريد حظر {{name}}؟' },
    effect: {
      en: 'No messages, comments, gifts, videos or payment requests will pass between you. We do not tell them.',
      ar: 'لن تصل بينكما رسائل أو تعليقات أو هدايا أو فيديوهات أو طلبات دفع، ولن نخبره بالحظر.',
    },
    done: { en: '{{name}} is blocked', ar: 'تم حظر {{name}}' },
  },
  unblock: {
    action: { en: 'Unblock', ar: 'إلغاء الحظر' },
    question: { en: 'Unblock {{name}}?', ar: 'هل تريد إلغاء حظر {{name}}؟' },
    effect: {
      en: "You will see each other's posts and can message each other again.",
      ar: 'سيرى كلٌّ منكما منشورات الآخر، ويمكنكما التراسل من جديد.',
    },
    done: { en: '{{name}} is unblocked', ar: 'أُلغي حظر {{name}}' },
  },
} satisfies Strings;
