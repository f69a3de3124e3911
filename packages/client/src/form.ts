import { describeIssue, isRefusal } from '@lcs/contracts/refusal';
import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { causeText, errorText } from './translations';

/** What every input component takes. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): Binding<Values[Name]>;
  reset(values: Values): void;
  submit(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  hasFieldErrors: boolean;
}

export interface FormSettings<Values, Schema extends z.ZodType> {
  /** The route's own body, extended where a field holds typed text (see `typedAmount`). */
  schema: Schema;
  initial: Values;
  onSubmit: (body: z.output<Schema>) => unknown;
}

/** A form checked by the server's own schema. A refusal lands beside its field, and loses nothing. */
export function useSchemaForm<Values extends object, Schema extends z.ZodType>({
  schema,
  initial,
  onSubmit,
}: FormSettings<Values, Schema>): Form<Values> {
  const [error, setError] = useState<string>();
  const isBusy = useRef(false);
  const form = useForm<Values, unknown, z.output<Schema>>({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const parsed = schema.safeParse(values, { reportInput: true });
      if (parsed.success) return { values: parsed.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const issue of parsed.error.issues) {
        const fault = describeIssue(issue);
        errors[String(issue.path[0])] ??= {
          type: fault.cause,
          message: causeText(fault.cause, fault),
        };
      }
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });
  const values = useWatch({ control: form.control }) as Values;
  const { isSubmitting, isSubmitted } = form.formState;
  const errors = form.formState.errors as Record<string, FieldError | undefined>;

  async function send(body: z.output<Schema>): Promise<void> {
    try {
      await onSubmit(body);
    } catch (failure) {
      const [field = ''] = isRefusal(failure, 'invalid')
        ? String(failure.details.field).split('.')
        : [];
      if (field in initial) form.setError(field as Path<Values>, { message: errorText(failure) });
      else setError(errorText(failure));
    }
  }

  return {
    values,
    isSubmitting,
    error,
    hasFieldErrors: Object.keys(errors).length > 0,
    reset: (next) => form.reset(next),
    field: (name) => ({
      value: values[name],
      error: errors[name]?.message,
      onChange(value) {
        setError(undefined);
        form.setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>);
        if (isSubmitted) void form.trigger();
      },
    }),
    submit() {
      if (isBusy.current) return;
      isBusy.current = true;
      setError(undefined);
      void form
        .handleSubmit(send)()
        .finally(() => (isBusy.current = false));
    },
  };
}
