import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

let player: AudioPlayer | undefined;

/** The sound of money arriving. */
export async function playChime(): Promise<void> {
  player ??= createAudioPlayer(require('../../assets/sounds/paid.mp3') as number);
  await player.seekTo(0);
  player.play();
}
