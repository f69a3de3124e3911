import { useSchemaForm, type Binding, type Form, type FormSettings } from '@lcs/client/form';
import { errorText } from '@lcs/client/translations';
import { NATIONAL_NUMBER_LENGTH } from '@lcs/contracts/api/security';
import { isRefusal } from '@lcs/contracts/refusal';
import { PIN_LENGTH } from '@lcs/contracts/rules/pin';
import { useState } from 'react';
import type { z } from 'zod';

const BLANK = { nationalNumber: '', code: '', currentPin: '', pin: '', repeated: '' };
type Values = typeof BLANK;
type RowName = keyof Values;

export interface DigitRow extends Binding<string> {
  autoFocus: boolean;
}

export interface DigitsForm extends Omit<Form<Values>, 'field'> {
  row(name: RowName): DigitRow;
}

interface Settings<Schema extends z.ZodType> extends Omit<FormSettings<Values, Schema>, 'initial'> {
  /** The rows on show, in the order that they are typed. */
  rows: RowName[];
}

function isFull(name: RowName, value: string): boolean {
  return value.length === (name === 'nationalNumber' ? NATIONAL_NUMBER_LENGTH : PIN_LENGTH);
}

function rowRefusedBy(error: unknown, rows: RowName[]): RowName | undefined {
  if (isRefusal(error, 'wrong_code')) return 'code';
  if (isRefusal(error, 'wrong_pin')) return rows.includes('currentPin') ? 'currentPin' : 'pin';
  return undefined;
}

/**
 * A form of codes and PINs. The keyboard moves to the first unfinished row, and finishing the last
 * sends it. A refused row is emptied, so that a second tap spends no try on the same digits.
 */
export function useDigitsForm<Schema extends z.ZodType>({
  rows,
  schema,
  onSubmit,
}: Settings<Schema>): DigitsForm {
  const [refused, setRefused] = useState<{ name: RowName; text: string }>();
  const [isTyping, setTyping] = useState(false);
  const { field, ...form } = useSchemaForm({
    schema,
    initial: BLANK,
    async onSubmit(body) {
      try {
        await onSubmit(body);
      } catch (error) {
        const name = rowRefusedBy(error, rows);
        if (!name) throw error;
        field(name).onChange('');
        setRefused({ name, text: errorText(error) });
      }
    },
  });
  const firstUnfinished = (values: Values): RowName | undefined =>
    rows.find((name) => !isFull(name, values[name]));

  function submit(): void {
    setTyping(false);
    form.submit();
  }

  function row(name: RowName): DigitRow {
    const { value, error, onChange } = field(name);
    // Digits that are still being typed are not yet wrong.
    const shownError = isTyping && !isFull(name, value) ? undefined : error;
    return {
      value,
      error: refused?.name === name ? refused.text : shownError,
      autoFocus: name === firstUnfinished(form.values),
      onChange(digits) {
        if (digits === value) return;
        onChange(digits);
        setRefused(undefined);
        // A new PIN that is changed has to be repeated anew.
        const voidsRepeat = name === 'pin' && rows.includes('repeated');
        if (voidsRepeat) field('repeated').onChange('');
        const isDone = !voidsRepeat && !firstUnfinished({ ...form.values, [name]: digits });
        if (isDone) submit();
        else setTyping(true);
      },
    };
  }

  return { ...form, submit, row };
}
