/** The kinds of staff work. An operator has one or more, and may do only what those allow. */
export const DESKS = ['finance', 'support', 'moderation', 'dispatch', 'audit'] as const;
export type Desk = (typeof DESKS)[number];
export type Desks = readonly [Desk, ...Desk[]];

export function hasDesk(held: readonly Desk[], allowed: readonly Desk[]): boolean {
  return allowed.some((desk) => held.includes(desk));
}
