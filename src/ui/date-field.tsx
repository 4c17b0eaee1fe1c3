import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { formatClock, formatDayAs } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Touchable } from './button';
import { inputStyle, Labelled, type Labelling } from './field';
import { Text } from './text';
import { useColors } from './theme';

/** `value` is `2027-01-20` for a date and `18:30` for a time, or empty. */
export type DateFieldProps = Labelling & { mode?: 'date' | 'time'; value: string; onChange(value: string): void };

const pad = (number: number): string => String(number).padStart(2, '0');

export function DateField({ mode = 'date', value, onChange, ...labelling }: DateFieldProps): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  // The system's picker works in the device's own zone, and so does a date string with no offset.
  const shown = value ? new Date(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`) : new Date();
  const written = (): string =>
    mode === 'date' ? formatDayAs(value, 'dateAndYear') : formatClock(shown.getHours(), shown.getMinutes());

  function pick(_event: unknown, date: Date): void {
    // Android's is a dialog that has closed by now. The iOS control stays until the field is tapped again.
    if (Platform.OS === 'android') setOpen(false);
    onChange(
      mode === 'date'
        ? `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
        : `${pad(date.getHours())}:${pad(date.getMinutes())}`,
    );
  }

  const text = value ? written() : t('common.choose');
  return (
    <Labelled {...labelling}>
      <Touchable
        aria-label={`${labelling.label}: ${text}`}
        onPress={() => setOpen(!open)}
        style={[inputStyle(colors, labelling.error), { justifyContent: 'center' }]}
      >
        <Text>{text}</Text>
      </Touchable>
      {open ? <DateTimePicker mode={mode} value={shown} onValueChange={pick} onDismiss={() => setOpen(false)} /> : null}
    </Labelled>
  );
}
