const TONES_HZ = [880, 660, 880, 660];
const TONE_SEC = 0.25;

let audio: AudioContext | undefined;

/** A short two-tone call. A browser stays silent until the page has been clicked once. */
export function soundAlarm(): void {
  audio ??= new AudioContext();
  void audio.resume();
  const { currentTime } = audio;
  const siren = new OscillatorNode(audio, { type: 'triangle' });
  TONES_HZ.forEach((hz, index) =>
    siren.frequency.setValueAtTime(hz, currentTime + index * TONE_SEC),
  );
  siren.connect(audio.destination);
  siren.start();
  siren.stop(currentTime + TONES_HZ.length * TONE_SEC);
}
