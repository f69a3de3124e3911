import { VIDEO_FAILURE_TEXTS } from '../api/uploads';
import type { Messages } from './phrase';

export const uploadsMessages = {
  refusals: {
    upload_quota: {
      status: 429,
      en: 'You have reached today’s upload limit. Try again tomorrow.',
      ar: 'بلغت حد الرفع لهذا اليوم. أعد المحاولة غدًا.',
    },
    past_the_end: {
      status: 416,
      en: 'That part lies past the end of the file.',
      ar: 'هذا الجزء يقع بعد نهاية الملف.',
    },
  },
  causes: {
    trim_too_short: {
      en: 'Keep at least one second of the video.',
      ar: 'أبقِ ثانية واحدة على الأقل من الفيديو.',
    },
    video_too_long: VIDEO_FAILURE_TEXTS.too_long,
    video_unreadable: VIDEO_FAILURE_TEXTS.unreadable,
    video_too_large: {
      en: 'This video is larger than 200 MB. Trim it, or record it at a lower quality.',
      ar: 'حجم هذا الفيديو أكبر من 200 ميغابايت. قصّره أو سجّله بجودة أقل.',
    },
    video_gone: {
      en: 'This video is no longer on this device. Choose it again.',
      ar: 'لم يعد هذا الفيديو موجودًا على هذا الجهاز. اختره من جديد.',
    },
    video_not_kept: {
      en: 'We could not save this video on your phone. Free some space and try again.',
      ar: 'تعذّر حفظ الفيديو على هاتفك. أفرغ بعض المساحة ثم أعد المحاولة.',
    },
  },
  notices: {},
} satisfies Messages;
