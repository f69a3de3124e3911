import { useHotkeys } from 'react-hotkeys-hook';

/** A physical key, whatever the layout. It rests while a field has the focus or a dialog is open. */
export function useShortcut(key: string, act: () => void): void {
  useHotkeys(key, act, {
    preventDefault: true,
    ignoreEventWhen: () => document.querySelector('dialog[open]') !== null,
  });
}
