import type { ReactNode } from 'react';
import type { Circle } from '@/core/circles/circle';
import { circleInterval, describeInterval } from '@/core/due/interval';
import { describeLoad, weeklyLoad } from '@/core/due/load';
import { joinFacts } from '@/core/text/format';
import { t } from '@/core/text/translate';
import { Choice } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

type Props = {
  circles: Circle[];
  value: string /** How many are going in, to show the load. */;
  count?: number;
  onChange(id: string): void;
};

export function CircleChoice({ circles, value, count = 0, onChange }: Props): ReactNode {
  const circle = circles.find(({ id }) => id === value);
  const interval = circle && circleInterval(circle);
  return (
    <Column gap={0}>
      <Choice
        label={t('contacts.circle')}
        value={value}
        onChange={onChange}
        options={circles.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {interval ? (
        <Text variant="detail" color="muted">
          {joinFacts(describeInterval(interval), count > 1 && describeLoad(weeklyLoad(count, interval)))}
        </Text>
      ) : null}
    </Column>
  );
}
