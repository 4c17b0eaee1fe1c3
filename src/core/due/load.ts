import { t } from '../text/translate';
import { type Interval, typicalDays } from './interval';

/** How many people a week it takes to keep up with `count` people at this interval. */
export const weeklyLoad = (count: number, interval: Interval): number => (count * 7) / typicalDays(interval);

/** "About 12 people a week". */
export function describeLoad(perWeek: number): string {
  if (perWeek >= 0.9) return t('due.load', { count: Math.round(perWeek) });
  const perMonth = Math.round((perWeek / 7) * typicalDays({ value: 1, unit: 'month' }));
  return perMonth > 0 ? t('due.loadMonthly', { count: perMonth }) : t('due.loadRare');
}
