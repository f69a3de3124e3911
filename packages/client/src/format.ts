import { DAY_MS, libyanDay, TIME_ZONE } from '@lcs/contracts/rules/calendar';
import { CITY_BY_ID, type CityId } from '@lcs/contracts/rules/cities';
import { formatAmount } from '@lcs/contracts/rules/money';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import dayjs from 'dayjs';
import 'dayjs/locale/ar-ly';
import { joinIsolated } from './bidi';
import { currentLanguage, inLanguage } from './language';
import { serverNow } from './serverClock';

type Moment = string | number | Date;

const clockFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function currency(): string {
  return inLanguage({ en: 'LYD', ar: 'د.ل' });
}

/** Dirhams as `1 500 LYD`. With `signed`, money in gets a plus. */
export function formatMoney(amount: number, { signed = false } = {}): string {
  return `${isolateLtr(`${signed && amount > 0 ? '+' : ''}${formatAmount(amount)}`)}\u00A0${currency()}`;
}

/** The day in Libya, in one of dayjs's patterns. */
export function formatDate(moment: Moment, pattern = 'D MMMM YYYY'): string {
  return dayjs(libyanDay(new Date(moment)))
    .locale(inLanguage({ en: 'en', ar: 'ar-ly' }))
    .format(pattern);
}

export function formatTime(moment: Moment): string {
  return clockFormat.format(new Date(moment));
}

/** "Today", "Yesterday" or the date. */
export function formatDay(moment: Moment): string {
  const day = libyanDay(new Date(moment));
  if (day === libyanDay(new Date(serverNow()))) return inLanguage({ en: 'Today', ar: 'اليوم' });
  if (day === libyanDay(new Date(serverNow() - DAY_MS)))
    return inLanguage({ en: 'Yesterday', ar: 'أمس' });
  return formatDate(moment);
}

export function formatWhen(moment: Moment): string {
  return `${formatDay(moment)}${currentLanguage() === 'ar' ? '،' : ','} ${formatTime(moment)}`;
}

/** Seconds as `14:05`. */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return isolateLtr(`${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`);
}

export function cityName(id: CityId): string {
  return inLanguage(CITY_BY_ID[id]);
}

/** An account with no name was deleted, or never finished its profile. */
export function personName({ name }: { name: string }): string {
  return name || inLanguage({ en: 'Unnamed user', ar: 'مستخدم بلا اسم' });
}

/** A dot-separated line, leaving out what is missing. */
export function metaLine(...parts: (string | false | null | undefined)[]): string {
  return joinIsolated(
    parts.filter((part): part is string => Boolean(part)),
    ' · ',
  );
}

/** `You: …`, where either side may be in either script. */
export function labelled(label: string, text: string): string {
  return joinIsolated([label, text], ': ');
}
