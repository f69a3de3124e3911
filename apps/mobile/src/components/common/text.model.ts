import { SPACE } from '@lcs/client/tokens';

export const MAX_TEXT_SCALE = 2;
/** Titles are large already. Doubled, one word would not fit a small phone. */
export const MAX_TITLE_SCALE = 1.4;

/** Figures and their currency, as `formatMoney` writes them. */
const AMOUNT = /\u2066[-+\d.\u00A0]+\u2069\u00A0[^\s.,،]+(\.ل)?/g;
const DIRECTION_MARKS = 2;
/** Of the font's size, in bold, averaged over digits and their separators. */
const CHARACTER_WIDTH = 0.6;
const WIDEST_PHONE = 430;
/** The page's gutters and a card's padding. */
const MARGINS = 4 * SPACE.gutter;

/** The largest font size at which each amount in a text fits on one line of a card. */
export function largestSizeFor(text: string, windowWidth: number): number {
  const lengths = text.match(AMOUNT)?.map(({ length }) => length - DIRECTION_MARKS);
  if (!lengths) return Infinity;
  return (Math.min(windowWidth, WIDEST_PHONE) - MARGINS) / (Math.max(...lengths) * CHARACTER_WIDTH);
}
