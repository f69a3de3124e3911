export interface Resume {
  seconds: number;
  isPaused: boolean;
}

const FROM_START: Resume = { seconds: 0, isPaused: false };

/** How the last clip was left, for coming back from another screen or changing quality. */
let last = { videoId: '', ...FROM_START };

export function resumeOf(videoId: string): Resume {
  return last.videoId === videoId ? last : FROM_START;
}

export function noteResume(videoId: string, change: Partial<Resume>): void {
  last = { ...resumeOf(videoId), ...change, videoId };
}

export function forgetResume(): void {
  last = { videoId: '', ...FROM_START };
}
