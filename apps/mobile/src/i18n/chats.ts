import type { Strings } from '@lcs/client/translations';

export const chats = {
  mine: { en: 'My chats', ar: 'محادثاتي' },
  public: { en: 'Public rooms', ar: 'الغرف العامة' },
  cityRoom: { en: '{{city}} room', ar: 'غرفة {{city}}' },
  noChats: { en: 'No chats yet', ar: 'لا محادثات بعد' },
  noChatsHelp: {
    en: "Message someone from their profile, or join your city's room.",
    ar: 'راسل من تريد من ملفه الشخصي، أو شارك في غرفة مدينتك.',
  },
  browsePublic: { en: 'Browse public rooms', ar: 'تصفّح الغرف العامة' },
  noMessages: { en: 'No messages yet', ar: 'لا رسائل بعد' },
  privateHelp: {
    en: 'Say hello. Never share your PIN or a sign-in code.',
    ar: 'ابدأ بالسلام. لا تشارك رمزك السري أو رمز التحقق مع أحد.',
  },
  sharedHelp: {
    en: 'Be the first to write. Everyone in this room will see it.',
    ar: 'كن أول من يكتب. سيرى رسالتك كل من في الغرفة.',
  },
  write: { en: 'Write a message', ar: 'اكتب رسالة' },
  you: { en: 'You', ar: 'أنت' },
  pending: { en: 'Pending', ar: 'بانتظار الإرسال' },
  refused: { en: 'Not sent', ar: 'لم تُرسل' },
  unreachable: {
    en: 'Messages can no longer be sent in this chat.',
    ar: 'لم يعد إرسال الرسائل ممكنًا في هذه المحادثة.',
  },
  takeBack: { en: 'Take back', ar: 'سحب الرسالة' },
  takeBackHelp: {
    en: 'It disappears for everyone, though it may already have been read.',
    ar: 'تختفي الرسالة عند الجميع، وقد تكون قُرئت بالفعل.',
  },
  copy: { en: 'Copy text', ar: 'نسخ النص' },
  notSent: { en: 'Not sent. {{reason}}', ar: 'لم تُرسل. {{reason}}' },
  newMessage: { en: 'New message from {{name}}', ar: 'رسالة جديدة من {{name}}' },
  profile: { en: 'View profile', ar: 'عرض الملف الشخصي' },
  photo: { en: 'Photo', ar: 'صورة' },
  photos: { en: 'Photos', ar: 'الصور' },
  sendPhoto: { en: 'Send a photo', ar: 'أرسل صورة' },
  photoHint: {
    en: 'They stay in this chat, and their location data is removed.',
    ar: 'تبقى الصور في هذه المحادثة، وتُحذف منها بيانات الموقع.',
  },
  gift: { en: 'Gift', ar: 'هدية' },
  sendGift: { en: 'Send a gift', ar: 'أرسل هدية' },
  giftSent: { en: 'You sent a gift', ar: 'هدية منك' },
  giftReceived: { en: 'A gift for you', ar: 'هدية لك' },
} satisfies Strings;
