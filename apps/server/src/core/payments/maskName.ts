import { foldForSearch } from '@lcs/contracts/rules/typedInput';

const MASK = '•••';
/** Words that are only the start, or only the end, of one name: أبو بكر, نور الدين. */
const OPENS_A_NAME = /^(?:ابو|بو|عبد|ام|امه|ذو|abo?u|abd(?:[aeu]l|u)?|umm?|[ae]l)$/;
const ENDS_A_NAME =
  /^(?:الله|الدين|الاسلام|العابدين|الزهراء|[au]llah|[ae][ld]?-?d(?:in|een)e?|[ae]l-?islam)$/;
/** Most family names begin with the article, which alone would tell nothing. */
const INITIAL = /^(?:ال(?=..)|[AaEe]l[ -]|[AE]l(?=\p{Lu}))?./u;

function joinWhere(parts: string[], belong: (one: string, next: string) => boolean): string[] {
  const joined: string[] = [];
  for (const [index, part] of parts.entries()) {
    const goesOn = index > 0 && belong(foldForSearch(parts[index - 1] ?? ''), foldForSearch(part));
    joined.push(goesOn ? `${joined.pop()} ${part}` : part);
  }
  return joined;
}

/** The whole given name and the family's initial: enough to know a friend by, and no more. */
export function maskName(name: string): string {
  const words = name.split(/\s+/).filter(Boolean);
  const opened = joinWhere(words, (word) => OPENS_A_NAME.test(word));
  const [given = '', ...others] = joinWhere(opened, (_, next) =>
    ENDS_A_NAME.test(next.replaceAll(' ', '')),
  );
  const initial = INITIAL.exec(others.at(-1) ?? '')?.[0];
  return initial ? `${given} ${initial}${MASK}` : given;
}
