import type { Strings } from '@lcs/client/translations';

export const activities = {
  group: { en: 'Group', ar: 'المجموعة' },
  newGroup: { en: 'New group', ar: 'مجموعة جديدة' },
  create: { en: 'Create the group', ar: 'أنشئ المجموعة' },
  name: { en: 'Group name', ar: 'اسم المجموعة' },
  interest: { en: 'Interest', ar: 'الاهتمام' },
  about: { en: 'About the group (optional)', ar: 'نبذة عن المجموعة (اختياري)' },
  noGroups: { en: 'No groups here yet', ar: 'لا مجموعات هنا بعد' },
  noGroupsHelp: {
    en: 'Start one, and meet people who share your interest.',
    ar: 'أنشئ مجموعة والتقِ بمن يشاركونك اهتمامك.',
  },
  members: {
    en: { one: '1 member', other: '{{count}} members' },
    ar: {
      zero: 'لا أعضاء',
      one: 'عضو واحد',
      two: 'عضوان',
      few: '{{count}} أعضاء',
      many: '{{count}} عضوًا',
      other: '{{count}} عضو',
    },
  },
  founder: { en: 'Founder', ar: 'مؤسس المجموعة' },
  join: { en: 'Join', ar: 'انضم' },
  joined: { en: 'Joined', ar: 'عضو' },
  leave: { en: 'Leave', ar: 'غادر' },
  leaveTitle: { en: 'Leave this group?', ar: 'هل تغادر هذه المجموعة؟' },
  leaveHelp: {
    en: 'You will no longer see its room. You can join again at any time.',
    ar: 'لن ترى غرفتها بعد المغادرة، ويمكنك الانضمام من جديد متى شئت.',
  },
  room: { en: 'Group room', ar: 'غرفة المجموعة' },
  events: { en: 'Upcoming events', ar: 'الفعاليات القادمة' },
  newEvent: { en: 'New event', ar: 'فعالية جديدة' },
  eventTitle: { en: 'Event title', ar: 'عنوان الفعالية' },
  startsAt: { en: 'Date and time', ar: 'التاريخ والوقت' },
  place: { en: 'Place', ar: 'المكان' },
  organiser: { en: 'Organiser', ar: 'منظّم الفعالية' },
  noEvents: { en: 'No upcoming events', ar: 'لا فعاليات قادمة' },
  noEventsHelp: { en: 'Suggest a time and a place to meet.', ar: 'اقترح موعدًا ومكانًا للقاء.' },
  joinToPlan: {
    en: 'Members can plan events and talk in the room.',
    ar: 'يستطيع الأعضاء تنظيم الفعاليات والحديث في الغرفة.',
  },
  deleteGroup: { en: 'Delete this group?', ar: 'حذف هذه المجموعة؟' },
  deleteGroupHelp: {
    en: 'Its events go with it, and its room closes for every member. This cannot be undone.',
    ar: 'ستُحذف معها فعالياتها وتُغلق غرفتها لكل الأعضاء، ولا يمكن التراجع عن ذلك.',
  },
  deleteEvent: { en: 'Delete this event?', ar: 'حذف هذه الفعالية؟' },
  deleteEventHelp: {
    en: "Members are not notified, so tell them in the group's room.",
    ar: 'لن يصل إشعار إلى الأعضاء، فأخبرهم في غرفة المجموعة.',
  },
} satisfies Strings;
