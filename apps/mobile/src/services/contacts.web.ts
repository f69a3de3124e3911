import type { ContactPicker } from './contacts';

/** A browser has no contacts to pick from. */
export const pickContactNumbers: ContactPicker | undefined = undefined;
