import { type ReactNode, useState } from 'react';
import { addDays, isDay } from '@/core/day';
import { t } from '@/core/text/translate';
import { type Instant, instantAt, type LocalTime, localTime } from '@/core/time';
import { Choice } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Column } from '@/ui/layout';
import { useStore } from '../shell/app-context';

type Props = { value: Instant; editing: boolean; error?: string; onChange(value: Instant): void };

export function WhenField({ value, editing, error, onChange }: Props): ReactNode {
  const store = useStore();
  const { zone } = store.moment();
  const [choice, setChoice] = useState<'now' | 'yesterday' | 'other'>(editing ? 'other' : 'now');
  const local = localTime(value, zone);
  const change = (changes: Partial<LocalTime>): void => onChange(instantAt({ ...local, ...changes }, zone));

  function choose(next: typeof choice): void {
    const { now, today } = store.moment();
    setChoice(next);
    if (next === 'now') onChange(now);
    if (next === 'yesterday') change({ day: addDays(today, -1) });
  }

  return (
    <Column gap="sm">
      <Choice
        label={t('logs.when')}
        value={choice}
        onChange={choose}
        options={[
          { value: 'now', label: t('logs.now') },
          { value: 'yesterday', label: t('common.yesterday') },
          { value: 'other', label: t('logs.otherTime') },
        ]}
      />
      {choice === 'other' || error ? (
        <>
          <DateField
            label={t('logs.date')}
            value={local.day}
            error={error}
            onChange={(day) => isDay(day) && change({ day })}
          />
          <DateField
            mode="time"
            label={t('logs.time')}
            value={[local.hour, local.minute].map((part) => String(part).padStart(2, '0')).join(':')}
            onChange={(time) => change({ hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) })}
          />
        </>
      ) : null}
    </Column>
  );
}
