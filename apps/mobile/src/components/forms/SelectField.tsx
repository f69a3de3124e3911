import type { Binding } from '@lcs/client/form';
import { isFoundBy } from '@lcs/contracts/rules/search';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../common/Card';
import type { Option } from '../common/Chips';
import { Icon, type Glyph } from '../common/Icon';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ListRow } from '../list/ListRow';
import { Field, useInputBox, type FieldProps } from './Field';
import { SearchBox } from './TextField';

const SEARCHABLE_FROM = 12;

interface Choice<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of many options, in a sheet that closes on choosing. */
export function PickerSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: Choice<Value> & Omit<SheetProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shown = options.filter(({ label }) => isFoundBy(search, label));
  const close = (): void => {
    sheet.onClose();
    setSearch('');
  };
  const choose = (chosen: Value): void => {
    close();
    onChange(chosen);
  };
  return (
    <Sheet {...sheet} onClose={close}>
      {options.length >= SEARCHABLE_FROM && (
        <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      )}
      {shown.length === 0 ? (
        <Text centered ink="muted">
          {t('common.noMatches')}
        </Text>
      ) : (
        <RowGroup>
          {shown.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              trailing={option.value === value && <Icon glyph={Check} ink="accent" />}
              onPress={() => choose(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  text,
  icon,
  onPress,
  ...field
}: FieldProps & { text: string | undefined; icon?: Glyph; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const box = useInputBox(field);
  return (
    <Field {...field}>
      <Touchable
        aria-label={text ? `${field.label}: ${text}` : field.label}
        onPress={onPress}
        style={box}
      >
        {icon && <Icon glyph={icon} size={18} />}
        <Text variant="input" ink={text ? 'strong' : 'muted'} style={{ flex: 1 }}>
          {text ?? t('common.choose')}
        </Text>
        <Icon glyph={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & Binding<Value> & { options: Option<Value>[]; icon?: Glyph }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...field}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        title={field.label}
        visible={isOpen}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
