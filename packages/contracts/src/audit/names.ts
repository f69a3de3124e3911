import type { Phrase } from '../messages/phrase';
import type { Desks } from '../rules/desks';

export interface DetailName extends Phrase {
  /** Dirhams, or a user's id. */
  shownAs?: 'money' | 'person';
  /** For a detail that holds a code, what each code means. */
  values?: Record<string, Phrase>;
}

/** How the audit log words what one area of staff work records. */
export interface AuditNames {
  /** Whose work it is. They may learn which colleague last changed one of its records. */
  desks: Desks;
  actions: Record<string, Phrase>;
  /** Every area shares these. A detail with no name is kept, but not shown. */
  details: Record<string, DetailName>;
}
