import { refresh } from '@lcs/client/queries';
import { notifyManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

/** Reads the page again, and resolves once the answers are drawn. */
async function rereadPage(): Promise<void> {
  await refresh('/');
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

interface FreshFigures {
  /** The page is being read again, so the figures on show may be old. */
  isLoading: boolean;
  /** The figures differ from those that the operator has read. */
  isChanged: boolean;
  accept: () => void;
  /** Reads the page again, and answers whether the figures still stand. */
  stillStand: () => Promise<boolean>;
}

/** Watches a dialog's summary, so that nothing is confirmed on figures that have since moved. */
export function useFreshFigures(
  summary: RefObject<HTMLElement | null>,
  savedValues: object,
): FreshFigures {
  const [isLoading, setLoading] = useState(true);
  const [isChanged, setChanged] = useState(false);
  const saved = useRef('');
  const accepted = useRef<string>(undefined);
  // React empties `summary` while the desk is hidden between shifts, and a reading may end then.
  const box = useRef<HTMLElement>(null);
  const shown = (): string => `${box.current?.textContent}${saved.current}`;
  const compare = (): boolean => {
    const isSame = shown() === (accepted.current ?? shown());
    setChanged(!isSame);
    return isSame;
  };
  const settle = useEffectEvent(() => {
    accepted.current ??= shown();
    setLoading(false);
  });
  useEffect(() => void rereadPage().then(() => settle()), []);
  useEffect(() => {
    box.current = summary.current;
    saved.current = JSON.stringify(savedValues);
    compare();
  });
  return {
    isLoading,
    isChanged,
    accept() {
      accepted.current = shown();
      setChanged(false);
    },
    async stillStand() {
      accepted.current ??= shown();
      await rereadPage();
      return compare();
    },
  };
}
