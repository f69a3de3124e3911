import { create } from 'zustand';

const TONES_HZ = { ambulance: [880, 660, 880, 660], cutOff: [520, 390, 260] };
const TONE_SEC = 0.25;

const audio = new AudioContext();
let latest: OscillatorNode | undefined;

/** A browser keeps a page silent until it has been clicked or typed in. */
export const useIsMuted = create(() => audio.state !== 'running');

audio.addEventListener('statechange', () => useIsMuted.setState(audio.state !== 'running', true));
for (const gesture of ['click', 'keyup']) addEventListener(gesture, () => void audio.resume());

export function playSound(name: keyof typeof TONES_HZ): void {
  void audio.resume();
  // Sounds that queued up while muted would otherwise all play at once.
  latest?.disconnect();
  const siren = (latest = new OscillatorNode(audio, { type: 'triangle' }));
  const { currentTime } = audio;
  TONES_HZ[name].forEach((hz, index) =>
    siren.frequency.setValueAtTime(hz, currentTime + index * TONE_SEC),
  );
  siren.connect(audio.destination);
  siren.start();
  siren.stop(currentTime + TONES_HZ[name].length * TONE_SEC);
}
