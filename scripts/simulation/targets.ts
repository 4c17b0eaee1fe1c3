import type { USERS } from './users';
import type { Figures } from './year';

const FOR_ALL = { mostADay: 3, mostPending: 50, twice: 0, longestSilence: 14 };

/** The most that each figure may be, in every seed. */
export const TARGETS: Record<keyof typeof USERS, Partial<Figures>> = {
  distractible: { ...FOR_ALL, forgotten: 0 },
  consultant: { ...FOR_ALL, mostFirstDue: 20, missedBirthdays: 0 },
  absent: { ...FOR_ALL, missedBirthdays: 0 },
  few: { ...FOR_ALL, withoutOwn: 0 },
};
