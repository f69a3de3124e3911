import type { Binding } from '@lcs/client/form';
import { formatDate, formatWhen } from '@lcs/client/format';
import dayjs from 'dayjs';
import type { FieldProps } from './Field';

/** The value is `YYYY-MM-DD`, `HH:mm` or an ISO moment, and empty until one is chosen. */
export type DateMode = 'date' | 'time' | 'datetime';

export interface DateFieldProps extends Binding<string>, FieldProps {
  mode?: DateMode;
  min?: Date;
  max?: Date;
  /** Where a phone's picker opens while the field is empty. */
  startAt?: Date;
}

export function toDateValue(mode: DateMode, date: Date): string {
  return mode === 'datetime'
    ? date.toISOString()
    : dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

export function showDateValue(mode: DateMode, value: string): string {
  return { date: formatDate, time: String, datetime: formatWhen }[mode](value);
}

export function fromDateValue(mode: DateMode, value: string): Date {
  return dayjs(mode === 'time' ? `${dayjs().format('YYYY-MM-DD')}T${value}` : value).toDate();
}
