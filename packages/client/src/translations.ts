import { CAUSES, NOTICES, REFUSALS } from '@lcs/contracts/messages/index';
import {
  LANGUAGES,
  type Language,
  type Phrase,
  type PluralPhrase,
} from '@lcs/contracts/messages/phrase';
import { isRefusal } from '@lcs/contracts/refusal';
import { initReactI18next } from 'react-i18next';
import { isolate } from './bidi';
import { formatMoney, formatWhen, personName } from './format';
import { i18n } from './language';

/** Texts with both languages side by side. A `PluralPhrase` takes `{count}`. */
export interface Strings {
  [key: string]: Phrase | PluralPhrase | Strings;
}

/** The shape that i18next's types read keys from. */
export type Keys<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Phrase | PluralPhrase ? string : Keys<Tree[Key]>;
};

const SHARED_STRINGS = {
  refusals: REFUSALS,
  causes: CAUSES,
  notices: NOTICES,
  seconds: {
    en: { one: '1 second', other: '{{count}} seconds' },
    ar: {
      zero: 'لحظة',
      one: 'ثانية',
      two: 'ثانيتين',
      few: '{{count}} ثوانٍ',
      many: '{{count}} ثانية',
      other: '{{count}} ثانية',
    },
  },
  minutes: {
    en: { one: '1 minute', other: '{{count}} minutes' },
    ar: {
      zero: 'لحظة',
      one: 'دقيقة',
      two: 'دقيقتين',
      few: '{{count}} دقائق',
      many: '{{count}} دقيقة',
      other: '{{count}} دقيقة',
    },
  },
  hours: {
    en: { one: '1 hour', other: '{{count}} hours' },
    ar: {
      zero: 'لحظة',
      one: 'ساعة',
      two: 'ساعتين',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
  },
};

function resourcesOf(tree: object, language: Language): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, node]: [string, Partial<Phrase | PluralPhrase>]) => {
      const text = node[language];
      if (typeof text !== 'object') return [[key, text ?? resourcesOf(node, language)]];
      return Object.entries(text).map(([form, plural]) => [`${key}_${form}`, plural]);
    }),
  );
}

/** For keys that arrive from the server, which the types cannot know. */
function translate(key: string, values: object = {}): string {
  return (i18n.t as (key: string, options: object) => string)(key, {
    replace: values,
    count: 'count' in values ? values.count : undefined,
  });
}

export function formatWait(seconds: number): string {
  if (seconds < 60) return translate('seconds', { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  return minutes < 120
    ? translate('minutes', { count: minutes })
    : translate('hours', { count: Math.ceil(minutes / 60) });
}

export function startTranslations(strings: Strings, language: Language): void {
  const all = { ...strings, ...SHARED_STRINGS };
  void i18n.use(initReactI18next).init({
    lng: language,
    resources: Object.fromEntries(
      LANGUAGES.map((each) => [each, { translation: resourcesOf(all, each) }]),
    ),
    initAsync: false,
    // React escapes markup itself. What a filled-in value can still upset is the direction.
    interpolation: { escape: isolate },
  });
  const { formatter } = i18n.services;
  // A hidden amount arrives as the text that stands in for it.
  formatter?.add('money', (amount: number | string) =>
    typeof amount === 'string' ? amount : formatMoney(amount),
  );
  formatter?.add('wait', formatWait);
  formatter?.add('when', formatWhen);
}

export function causeText(cause: string, values?: object): string {
  return translate(`causes.${cause in CAUSES ? cause : 'bad_value'}`, values);
}

/** What to tell the user about any failure. */
export function errorText(error: unknown): string {
  if (!isRefusal(error)) return translate('refusals.server_error');
  const { code, details } = error;
  return code === 'invalid' && details.cause
    ? causeText(String(details.cause), details)
    : translate(`refusals.${code}`, details);
}

export function noticeText({
  kind,
  params,
}: {
  kind: string;
  params: Record<string, string | number>;
}): string {
  return translate(`notices.${kind}`, {
    ...params,
    name: personName({ name: String(params.name ?? '') }),
  });
}
