export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/**
 * A text in both languages, so neither can be missing. `{{name}}` is filled in by the client;
 * `{{name, money}}` takes dirhams, `{{name, wait}}` seconds and `{{name, when}}` an ISO time.
 */
export type Phrase = Record<Language, string>;

export interface PluralPhrase {
  en: Record<'one' | 'other', string>;
  ar: Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;
}

/** What a feature's server code can say to a user, for the app and the console to translate. */
export interface Messages {
  refusals: Record<string, Phrase & { status: number }>;
  /** Why a field was refused as `invalid`. */
  causes: Record<string, Phrase>;
  /** Entries of the notice inbox. */
  notices: Record<string, Phrase>;
}
