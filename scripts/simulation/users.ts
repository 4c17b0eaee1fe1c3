import type { Interval } from '@/core/due/interval';

export type User = {
  name: string;
  groups: { count: number; interval: Interval }[];
  birthdays: number;
  /** How likely the user is to act on a notification on this day of the year, by logging those it names. */
  answers(day: number): number;
  /** Whether they open the app by themselves. */
  opens(day: number): boolean;
};

const weeks = (value: number): Interval => ({ value, unit: 'week' });
const months = (value: number): Interval => ({ value, unit: 'month' });
const never = { answers: (): number => 0, opens: (): boolean => false };

export const USERS = {
  distractible: {
    name: '40 people, ignores 60 %, away 6 weeks',
    groups: [weeks(1), weeks(2), months(1), months(3)].map((interval) => ({ count: 10, interval })),
    birthdays: 10,
    answers: (day) => (day >= 150 && day < 192 ? 0 : 0.4),
    opens: never.opens,
  },
  consultant: {
    name: '800 imported, opens weekly',
    groups: [
      { count: 200, interval: months(1) },
      { count: 600, interval: months(3) },
    ],
    birthdays: 240,
    answers: (day) => (day % 7 === 0 ? 1 : 0),
    opens: (day) => day % 7 === 0,
  },
  absent: {
    name: '150 people, 90 birthdays, never opens',
    groups: [{ count: 150, interval: months(3) }],
    birthdays: 90,
    ...never,
  },
  few: { name: '5 people, monthly, never opens', groups: [{ count: 5, interval: months(1) }], birthdays: 0, ...never },
} satisfies Record<string, User>;
