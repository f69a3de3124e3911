export function playChime(): Promise<void> {
  return new Audio(require('../../assets/sounds/paid.mp3') as string).play();
}
