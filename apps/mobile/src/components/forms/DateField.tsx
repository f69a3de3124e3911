import { useLanguage } from '@lcs/client/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { fromDateValue, showDateValue, toDateValue, type DateFieldProps } from './dateValue';
import { PickerBox } from './SelectField';

export function DateField({
  mode = 'date',
  value,
  onChange,
  min,
  max,
  startAt,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const language = useLanguage();
  const [spinning, setSpinning] = useState<Date>();
  const range = { minimumDate: min, maximumDate: max };
  const accept = (date: Date): void => onChange(toDateValue(mode, date));

  // Android has no picker for both, so it asks for the day and then the time.
  function askAndroid(part: 'date' | 'time', date: Date): void {
    const next = (picked: Date): void =>
      mode === 'datetime' && part === 'date' ? askAndroid('time', picked) : accept(picked);
    DateTimePickerAndroid.open({
      ...range,
      mode: part,
      is24Hour: true,
      value: date,
      onValueChange: (_event, picked) => next(picked),
    });
  }

  function open(): void {
    const date = value ? fromDateValue(mode, value) : (startAt ?? new Date());
    if (Platform.OS === 'android') askAndroid(mode === 'time' ? 'time' : 'date', date);
    else setSpinning(date);
  }

  return (
    <>
      <PickerBox
        {...field}
        icon={mode === 'time' ? Clock : Calendar}
        text={value ? showDateValue(mode, value) : undefined}
        onPress={open}
      />
      <Sheet
        holdsStill
        title={field.label}
        visible={spinning !== undefined}
        onClose={() => setSpinning(undefined)}
      >
        {spinning && (
          <>
            <DateTimePicker
              {...range}
              mode={mode}
              display="spinner"
              locale={language}
              themeVariant={scheme}
              value={spinning}
              onValueChange={(_event, date) => setSpinning(date)}
            />
            <Button
              label={t('common.done')}
              onPress={() => {
                accept(spinning);
                setSpinning(undefined);
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
