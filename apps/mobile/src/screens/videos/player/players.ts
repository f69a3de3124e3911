import { absoluteUrl } from '@lcs/client/connection';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { create } from 'zustand';
import { doubtAfter, FIRST_DOUBT, type Doubt, type LinkEvent } from './quality.model';

/** Seconds to fetch ahead. Most clips are swiped away, and every megabyte is paid for. */
const AHEAD_SEC = { playing: 12, waiting: 4 };

/** What all clips share: the sound, and what they have learned about the connection. */
export const usePlayback = create<{ isMuted: boolean; doubt: Doubt }>(() => ({
  isMuted: false,
  doubt: FIRST_DOUBT,
}));

export function noteLink(event: LinkEvent): void {
  usePlayback.setState(({ doubt }) => ({ doubt: doubtAfter(doubt, event) }));
}

/** The page that a swipe has just reached. Its clip starts on this, without waiting to be drawn. */
export const useCue = create<{ pageId?: string }>(() => ({}));

// Only the visible clip and its two neighbours hold a player, so no more than three are ever made.
const idle: VideoPlayer[] = [];

export function borrowPlayer(): VideoPlayer {
  const player = idle.shift() ?? createVideoPlayer(null);
  player.loop = true;
  // iOS would otherwise stop another app's sound even for a muted clip.
  player.audioMixingMode = 'auto';
  tunePlayer(player, { isActive: false, isMuted: true });
  return player;
}

export function returnPlayer(player: VideoPlayer): void {
  player.pause();
  idle.push(player);
  // Usually the next clip takes it at once, and its own source replaces this one.
  setTimeout(() => idle.includes(player) && player.replaceAsync(null).catch(() => undefined));
}

/** The disk cache makes loops and swipes back free. It would only fill up with signed URLs. */
export function loadInto(player: VideoPlayer, url: string): Promise<void> {
  return player.replaceAsync({ uri: absoluteUrl(url), useCaching: !url.includes('?') });
}

export function tunePlayer(
  player: VideoPlayer,
  { isActive, isMuted }: { isActive: boolean; isMuted: boolean },
): void {
  player.muted = isMuted;
  player.bufferOptions = {
    preferredForwardBufferDuration: AHEAD_SEC[isActive ? 'playing' : 'waiting'],
    minBufferForPlayback: 0.5,
    prioritizeTimeOverSizeThreshold: true,
  };
}

export function seek(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}
