import type { ReactNode } from 'react';
import { INTERVAL_UNITS, type Interval } from '@/core/due/interval';
import { t } from '@/core/text/translate';
import { Choice } from '@/ui/chips';
import { NumberField } from '@/ui/field';
import { Column } from '@/ui/layout';

type Props = { interval: Interval; error?: string; onChange(interval: Interval): void };

export function IntervalField({ interval, error, onChange }: Props): ReactNode {
  // An empty field is 0 to the form, whose rule refuses it.
  const shown = interval.value === 0 ? null : interval.value;
  return (
    <Column gap="xs">
      <NumberField
        label={t('contacts.every')}
        value={shown}
        error={error}
        onChange={(value) => onChange({ ...interval, value: value ?? 0 })}
      />
      <Choice
        hideLabel
        label={t('contacts.unit')}
        value={interval.unit}
        onChange={(unit) => onChange({ ...interval, unit })}
        options={INTERVAL_UNITS.map((value) => ({ value, label: t(`contacts.units.${value}`) }))}
      />
    </Column>
  );
}
