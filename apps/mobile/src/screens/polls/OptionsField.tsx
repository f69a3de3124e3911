import type { Binding } from '@lcs/client/form';
import { MAX_OPTION_LENGTH, MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from '@lcs/contracts/api/polls';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/common/Button';
import { Field } from '../../components/forms/Field';
import { TextBox } from '../../components/forms/TextField';
import { Stack } from '../../components/layout/Stack';

export function OptionsField({ value: options, onChange, error }: Binding<string[]>): ReactNode {
  const { t } = useTranslation();

  function optionBox(option: string, index: number): ReactNode {
    const number = index + 1;
    const remove = options.length > MIN_POLL_OPTIONS && (
      <IconButton
        bare
        glyph={X}
        ink="muted"
        label={t('polls.removeOption', { number })}
        onPress={() => onChange(options.filter((_, each) => each !== index))}
      />
    );
    return (
      <TextBox
        key={index}
        label={t('polls.option', { number })}
        placeholder={t('polls.option', { number })}
        maxLength={MAX_OPTION_LENGTH}
        value={option}
        error={option.trim() ? undefined : error}
        onChange={(typed) => onChange(options.map((old, each) => (each === index ? typed : old)))}
        suffix={remove}
      />
    );
  }

  return (
    <>
      <Field label={t('polls.options')} error={error}>
        <Stack gap="sm">{options.map(optionBox)}</Stack>
      </Field>
      {options.length < MAX_POLL_OPTIONS && (
        <Button
          kind="secondary"
          compact
          icon={Plus}
          label={t('polls.addOption')}
          onPress={() => onChange([...options, ''])}
        />
      )}
    </>
  );
}
