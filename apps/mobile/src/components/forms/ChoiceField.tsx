import type { Binding } from '@lcs/client/form';
import { SPACE } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { Chip, radioChips, type Option } from '../common/Chips';
import { Row } from '../layout/Stack';
import { Field, type FieldProps } from './Field';

const WRAPPED = { columnGap: SPACE.sm };

/** One of a few options, as chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Binding<Value> & { options: Option<Value>[] }): ReactNode {
  return (
    <Field {...field}>
      <Row wrap gap="none" role="radiogroup" aria-label={field.label} style={WRAPPED}>
        {radioChips({ options, value, onChange })}
      </Row>
    </Field>
  );
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Binding<Value[]> & { options: Option<Value>[] }): ReactNode {
  const toggle = (choice: Value): void =>
    onChange(value.includes(choice) ? value.filter((each) => each !== choice) : [...value, choice]);
  return (
    <Field {...field}>
      <Row wrap gap="none" style={WRAPPED}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
