import { currentLanguage } from './language';

export type Direction = 'ltr' | 'rtl';

/** Letters of each script, and the invisible mark that counts as one. */
const LETTER: Record<Direction, RegExp> = {
  ltr: /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F\u0370-\u052F\u200E]/,
  rtl: /[\u05D0-\u05EA\u0621-\u064A\u066E-\u06D3\uFB50-\uFDFB\uFE70-\uFEFC\u200F]/,
};
const MARK: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };
/** An isolated run, which may hold others one level deep. */
const ISOLATED = /([\u2066-\u2068](?:[\u2066-\u2068][^\u2069]*\u2069|[^\u2066-\u2069])*\u2069)/g;
const OWN_DIRECTION = '\u2068';

function appDirection(): Direction {
  return currentLanguage() === 'ar' ? 'rtl' : 'ltr';
}

function oppositeDirection(): Direction {
  return appDirection() === 'rtl' ? 'ltr' : 'rtl';
}

function firstLetterDirection(text: string): Direction | undefined {
  const [ltr, rtl] = [text.search(LETTER.ltr), text.search(LETTER.rtl)];
  if (ltr === rtl) return undefined;
  return rtl < 0 || (ltr >= 0 && ltr < rtl) ? 'ltr' : 'rtl';
}

/** The way a text reads, by its first letter outside an isolated run. Bare figures have none. */
export function directionOf(text: string): Direction | undefined {
  return firstLetterDirection(text.replace(ISOLATED, '')) ?? firstLetterDirection(text);
}

/** Keeps words in the other script, such as a name, from turning the sentence around them. */
export function isolate(text: string): string {
  const other = LETTER[oppositeDirection()];
  return other.test(text.replace(ISOLATED, '')) ? `${OWN_DIRECTION}${text}\u2069` : text;
}

/** Joins parts of mixed scripts in the app's direction, while each reads in its own. */
export function joinIsolated(parts: string[], separator: string): string {
  const opposite = oppositeDirection();
  if (parts.length < 2 || parts.every((part) => directionOf(part) === opposite))
    return parts.join(separator);
  const line = parts.map(isolate).join(separator);
  return line.startsWith(OWN_DIRECTION) ? `${MARK[appDirection()]}${line}` : line;
}

/** A line cut into the runs that `isolate` made and the words between them. */
export function splitIsolated(line: string): { text: string; isIsolated: boolean }[] {
  const runs: ReturnType<typeof splitIsolated> = [];
  for (const text of line.split(ISOLATED).filter(Boolean)) {
    const isIsolated = text.startsWith(OWN_DIRECTION);
    const last = runs.at(-1);
    if (last && !last.isIsolated && !isIsolated) last.text += text;
    else runs.push({ text, isIsolated });
  }
  return runs;
}
