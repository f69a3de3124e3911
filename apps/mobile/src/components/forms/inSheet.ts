import { createContext } from 'react';

/** True inside a bottom sheet, whose inputs must tell it when the keyboard opens. */
export const InSheet = createContext(false);
