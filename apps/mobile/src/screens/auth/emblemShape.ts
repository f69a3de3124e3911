/** The app's mark, in a square of `side`. `npm run icons` draws the app's icons from it too. */
export const EMBLEM = {
  side: 64,
  corner: 18,
  arch: {
    d: 'M22 50V37C13 29 19 18 32 12c13 6 19 17 10 25v13',
    fill: 'none',
    strokeWidth: 4.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  },
  lamp: { cx: 32, cy: 28, r: 4 },
} as const;
