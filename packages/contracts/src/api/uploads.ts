import { z } from 'zod';
import type { Phrase } from '../messages/phrase';
import { SECOND_MS } from '../rules/calendar';

/** Where resumable uploads go, by the tus protocol. The last part of an upload's URL is its media id. */
export const UPLOADS_PATH = '/media/uploads';

export const MAX_RECORDING_SEC = 180;
/** A camera overshoots by up to a second. */
export const MAX_VIDEO_SEC = MAX_RECORDING_SEC + 1;

export const MIN_TRIMMED_MS = SECOND_MS;
export const MAX_TRIMMED_MS = MAX_VIDEO_SEC * SECOND_MS;

const clipMoment = z.int32().min(0);

export const videoTrim = z
  .object({ startMs: clipMoment, endMs: clipMoment })
  .refine(({ startMs, endMs }) => endMs - startMs >= MIN_TRIMMED_MS, 'trim_too_short')
  .refine(({ startMs, endMs }) => endMs - startMs <= MAX_TRIMMED_MS, 'video_too_long')
  .describe('The part of the upload to post. The rest is never served.');
export type VideoTrim = z.infer<typeof videoTrim>;

export const coverMs = clipMoment.describe(
  'The moment of the posted video, after any trim, that is its cover. Past the end means the end.',
);

/** What an author may add to a new video's fields. */
export const videoCut = z.object({ trim: videoTrim.optional(), coverMs: coverMs.optional() });
export type VideoCut = z.infer<typeof videoCut>;

/** The short side of the largest picture that is served. */
export const HD_SHORT_EDGE = 720;

/** A 720p H.264 picture at this rate or less is published as it is, with no wait for encoding. */
export const MAX_COPIED_BITS_PER_SEC = 2_100_000;

export const VIDEO_FAILURES = [
  'too_long',
  'unreadable',
  'damaged',
  'no_picture',
  'too_detailed',
  'empty_trim',
  'not_processed',
] as const;
export type VideoFailure = (typeof VIDEO_FAILURES)[number];

/** Why a video failed, and what its author can do about it. */
export const VIDEO_FAILURE_TEXTS: Record<VideoFailure, Phrase> = {
  too_long: {
    en: 'This video is longer than 3 minutes. Trim it and post it again.',
    ar: 'مدة هذا الفيديو أطول من 3 دقائق. قصّره ثم انشره من جديد.',
  },
  unreadable: {
    en: 'This file is not a video we can open. Record one, or choose another from your gallery.',
    ar: 'هذا الملف ليس فيديو يمكننا فتحه. سجّل فيديو أو اختر غيره من المعرض.',
  },
  damaged: {
    en: 'Part of this video is missing or damaged. Check that it plays to the end, then post it again.',
    ar: 'جزء من هذا الفيديو ناقص أو تالف. تأكد أنه يعمل حتى نهايته ثم انشره من جديد.',
  },
  no_picture: {
    en: 'This file has no moving picture. Choose a video, not a photo or a sound recording.',
    ar: 'لا يحتوي هذا الملف على صورة متحركة. اختر فيديو، لا صورة أو تسجيلًا صوتيًا.',
  },
  too_detailed: {
    en: 'The resolution of this video is too high. Record it in 8K or less.',
    ar: 'دقة هذا الفيديو عالية جدًا. سجّله بدقة 8K أو أقل.',
  },
  empty_trim: {
    en: 'The part that you chose lies past the end of this video. Choose it again and post it.',
    ar: 'الجزء الذي اخترته يقع بعد نهاية هذا الفيديو. اختره من جديد ثم انشره.',
  },
  not_processed: {
    en: 'We could not finish preparing this video. Post it again, or try a shorter one.',
    ar: 'لم نتمكن من إكمال تجهيز هذا الفيديو. انشره من جديد أو جرّب فيديو أقصر.',
  },
};
