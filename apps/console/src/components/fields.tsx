import type { Binding, Form } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import type { Search } from '@lcs/client/useSearch';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { searchQuery } from '@lcs/contracts/fields';
import { ChevronDown } from 'lucide-react';
import { useEffect, useId, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Banner } from './states';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

type Wiring = Pick<ComponentProps<'input'>, 'id' | 'aria-invalid' | 'aria-describedby'>;

function Field({
  label,
  hint,
  error,
  children,
}: Labelled & { children: (wiring: Wiring) => ReactNode }): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` })}
      <small id={`${id}-note`} role={error && 'alert'}>
        {error ?? hint}
      </small>
    </div>
  );
}

type TextFieldProps = Labelled &
  Binding<string> &
  Omit<ComponentProps<'input'>, 'value' | 'onChange'> & { multiline?: boolean };

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  multiline,
  ...input
}: TextFieldProps): ReactNode {
  const isNumber = input.type === 'tel' || input.inputMode !== undefined;
  const wordsDirection = value ? 'auto' : undefined;
  const shared = {
    value,
    dir: isNumber ? 'ltr' : wordsDirection,
    onChange: (event: { target: { value: string } }) => onChange(event.target.value),
  };
  return (
    <Field label={label} hint={hint} error={error}>
      {(wiring) =>
        multiline ? (
          <textarea rows={3} {...wiring} {...shared} />
        ) : (
          <input autoComplete="off" {...wiring} {...shared} {...input} />
        )
      }
    </Field>
  );
}

export function SearchField({
  search: { value, onChange },
  ...field
}: Labelled & { search: Search; autoFocus?: boolean }): ReactNode {
  const maxLength = searchQuery.shape.q.unwrap().maxLength ?? undefined;
  return (
    <TextField type="search" maxLength={maxLength} value={value} onChange={onChange} {...field} />
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: Labelled & Binding<Value> & { options: Option<Value>[] }): ReactNode {
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <Field {...field}>
      {(wiring) => (
        <div className="select">
          <select
            {...wiring}
            value={chosen}
            onChange={({ target }) =>
              onChange((options[Number(target.value)] as Option<Value>).value)
            }
          >
            {chosen < 0 && <option value={-1} disabled />}
            {options.map(({ label }, index) => (
              <option key={label} value={index}>
                {label}
              </option>
            ))}
          </select>
          <ChevronDown size={18} aria-hidden />
        </div>
      )}
    </Field>
  );
}

export function CheckField({
  label,
  value,
  onChange,
}: Binding<boolean> & { label: string }): ReactNode {
  return (
    <label className="row check">
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
      {label}
    </label>
  );
}

export function FilterChips<Value>({
  options,
  value,
  onChange,
}: Binding<Value> & { options: (Option<Value> & { badge?: ReactNode })[] }): ReactNode {
  return (
    <div className="row chips">
      {options.map((option) => (
        <button
          key={option.label}
          type="button"
          className="chip"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.badge}
        </button>
      ))}
    </div>
  );
}

interface FormBodyProps {
  form: Pick<Form<object>, 'submit' | 'isSubmitting' | 'error'>;
  submit: string;
  kind?: ButtonProps['kind'];
  /** Something must be read or found out before it can be sent. */
  isHeld?: boolean;
  /** More buttons, beside the one that submits. */
  extra?: ReactNode;
  children?: ReactNode;
}

export function FormBody({
  form,
  submit,
  kind,
  isHeld,
  extra,
  children,
}: FormBodyProps): ReactNode {
  const element = useRef<HTMLFormElement>(null);
  const [attempts, setAttempts] = useState(0);
  // In a long form on a phone, the field at fault may be out of sight.
  useEffect(() => {
    if (attempts > 0 && !form.isSubmitting)
      element.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [attempts, form.isSubmitting]);
  // A refusal may be the first sign that the shift has ended, and says nothing of the next shift.
  useEffect(() => {
    if (form.error) void refresh(authenticatorRoutes.powers.path);
  }, [form.error]);
  useEffect(() => () => setAttempts(0), []);
  return (
    <form
      ref={element}
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        if (isHeld) return;
        form.submit();
        setAttempts(attempts + 1);
      }}
    >
      {children}
      {attempts > 0 && form.error && <Banner tone="red">{form.error}</Banner>}
      <div className="row">
        <Button
          type="submit"
          kind={kind}
          busy={form.isSubmitting}
          aria-disabled={isHeld || form.isSubmitting}
        >
          {submit}
        </Button>
        {extra}
      </div>
    </form>
  );
}
