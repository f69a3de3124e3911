import type { Phrase } from '../messages/phrase';

/** The kinds of staff work. An operator has one or more, and may do only what those allow. */
export const DESKS = ['finance', 'support', 'moderation', 'dispatch', 'audit'] as const;
export type Desk = (typeof DESKS)[number];
export type Desks = readonly [Desk, ...Desk[]];

export const DESK_NAMES: Record<Desk, Phrase> = {
  finance: { en: 'Finance', ar: 'المالية' },
  support: { en: 'Support', ar: 'خدمة المستخدمين' },
  moderation: { en: 'Moderation', ar: 'الإشراف على المحتوى' },
  dispatch: { en: 'Dispatch', ar: 'الإسعاف والنقل' },
  audit: { en: 'Audit', ar: 'المراجعة' },
};

export function hasDesk(held: readonly Desk[], allowed: readonly Desk[]): boolean {
  return allowed.some((desk) => held.includes(desk));
}
