import type { Writer } from '../context';
import { insertRows } from '../database/bulk';
import { t } from '../text/translate';
import { CIRCLE_COLORS } from './circle';

const PREDEFINED = [
  { id: 'family', color: CIRCLE_COLORS.rose, intervalValue: 1, intervalUnit: 'week' },
  { id: 'friends', color: CIRCLE_COLORS.teal, intervalValue: 2, intervalUnit: 'week' },
  { id: 'work', color: CIRCLE_COLORS.blue, intervalValue: 3, intervalUnit: 'month' },
  { id: 'acquaintances', color: CIRCLE_COLORS.plum, intervalValue: 6, intervalUnit: 'month' },
] as const;

/** Where a new person goes unless the user says otherwise. */
export const defaultCircle = <Circle extends { id: string }>(circles: Circle[]): Circle | undefined =>
  circles.find(({ id }) => id === 'friends') ?? circles[0];

export async function createPredefinedCircles({ db, now }: Writer): Promise<void> {
  const circles = PREDEFINED.map((circle, sortOrder) => ({
    ...circle,
    name: t(`circles.predefined.${circle.id}`),
    sortOrder,
    isPredefined: true,
    notifyHour: null,
    weekdaysOnly: false,
    createdAt: now,
    updatedAt: now,
  }));
  await insertRows(db, 'circles', circles);
}
