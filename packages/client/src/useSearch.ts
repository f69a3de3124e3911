import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

export interface Search {
  value: string;
  onChange: (text: string) => void;
  /** What to send: the text once typing has paused, or nothing when it is empty. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [value, onChange] = useState('');
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { value, onChange, q };
}
