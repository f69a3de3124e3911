export type Scheme = 'dark' | 'light';
export type Tone =
  'green' | 'blue' | 'amber' | 'red' | 'grey' | 'purple' | 'teal' | 'pink' | 'accent';

export interface Palette {
  page: string;
  card: string;
  raised: string;
  outline: string;
  strong: string;
  body: string;
  muted: string;
  accentFill: string;
  onAccent: string;
  accentOutline: string;
  dangerFill: string;
  onDanger: string;
  scrim: string;
  /** Each reads at 4.5:1 on the page, on a card and on its own wash. */
  tones: Record<Tone, string>;
}

export const PALETTES: Record<Scheme, Palette> = {
  dark: {
    page: '#0f172a',
    card: '#1e293b',
    raised: '#334155',
    outline: '#475569',
    strong: '#f1f5f9',
    body: '#cbd5e1',
    muted: '#a8b5c7',
    accentFill: '#f97316',
    onAccent: '#0f172a',
    accentOutline: '#f9731640',
    dangerFill: '#dc2626',
    onDanger: '#ffffff',
    scrim: '#020617b3',
    tones: {
      accent: '#fb923c',
      green: '#4ade80',
      blue: '#7db7fc',
      amber: '#fbbf24',
      red: '#fca5a5',
      grey: '#b6c2d2',
      purple: '#c4b5fd',
      teal: '#2dd4bf',
      pink: '#f9a8d4',
    },
  },
  light: {
    page: '#fef7ed',
    card: '#ffffff',
    raised: '#f8efe0',
    outline: '#e7d9c2',
    strong: '#1c1917',
    body: '#44403c',
    muted: '#6b645f',
    accentFill: '#b45309',
    onAccent: '#ffffff',
    accentOutline: '#b453094d',
    dangerFill: '#dc2626',
    onDanger: '#ffffff',
    scrim: '#1c191780',
    tones: {
      accent: '#9a4508',
      green: '#166534',
      blue: '#1d4ed8',
      amber: '#854d0e',
      red: '#b91c1c',
      grey: '#57534e',
      purple: '#6d28d9',
      teal: '#0f6660',
      pink: '#ad1457',
    },
  },
};

/** A hue at 12%, to sit behind a label or an icon of that hue. */
export function wash(hue: string): string {
  return `${hue}1f`;
}

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const SPACE = { xs: 4, sm: 8, md: 12, gutter: 16, section: 22 } as const;
export const SIZE = { icon: 20, target: 44, control: 50 } as const;
export const MOTION_MS = 200;
