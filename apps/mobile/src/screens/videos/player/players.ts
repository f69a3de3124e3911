import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { create } from 'zustand';
import { onSignOut } from '../../../context/session';
import { doubtAfter, FIRST_DOUBT, secondsAhead, type Doubt, type LinkEvent } from './quality.model';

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

// Android clears its disk cache only while no player exists. The feed gives them back as it closes.
onSignOut(
  () => void setTimeout(() => idle.splice(0).forEach((player) => player.release()), SECOND_MS),
);

export function borrowPlayer(): VideoPlayer {
  const player = idle.shift() ?? createVideoPlayer(null);
  player.loop = true;
  // iOS would otherwise stop another app's sound even for a muted clip.
  player.audioMixingMode = 'auto';
  mutePlayer(player, true);
  fetchAhead(player, secondsAhead({ playedSec: 0, starvedSec: 0, isSaving: true }));
  return player;
}

export function returnPlayer(player: VideoPlayer): void {
  player.pause();
  idle.push(player);
  // Usually the next clip takes it at once, and its own source replaces this one.
  setTimeout(() => idle.includes(player) && player.replaceAsync(null).catch(() => undefined));
}

export function mutePlayer(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

export function fetchAhead(player: VideoPlayer, seconds: number): void {
  player.bufferOptions = {
    preferredForwardBufferDuration: seconds,
    minBufferForPlayback: 0.5,
    prioritizeTimeOverSizeThreshold: true,
  };
}

export function seek(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}
