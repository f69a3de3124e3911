export const PIN_LENGTH = 6;
export const CODE_LENGTH = 6;
export const PIN_MAX_TRIES = 5;
export const PIN_FREEZE_MINUTES = 30;
/** This many freezes, with no correct PIN in between, require a reset. */
export const PIN_MAX_FREEZES = 3;
export const PIN_RESET_HOLD_HOURS = 24;

/** One repeated digit, or a straight run up or down. */
export function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}
