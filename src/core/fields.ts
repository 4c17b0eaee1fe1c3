import * as z from 'zod/mini';
import { isDay } from './day';
import { fitsIn } from './text/characters';
import { t } from './text/translate';

// The pieces that every area's schema is made of. Messages are functions, so they follow the language.

export const textUpTo = (limit: number): z.ZodMiniString<string> =>
  z.string().check(z.refine((text) => fitsIn(text, limit), { error: () => t('common.tooLong', { limit }) }));

export const lineUpTo = (limit: number): z.ZodMiniPipe<z.ZodMiniString<string>, z.ZodMiniString<string>> =>
  z.pipe(z.string().check(z.trim()), textUpTo(limit));

export const nameUpTo = (limit: number, whenEmpty = (): string => t('common.required')): ReturnType<typeof lineUpTo> =>
  lineUpTo(limit).check(z.minLength(1, { error: whenEmpty }));

/** Notes that arrived longer than the limit, by import, merge or restore, stay editable. */
export const notesUpTo = (limit: number, stored: string): z.ZodMiniString<string> =>
  fitsIn(stored, limit) ? textUpTo(limit) : z.string();

export function wholeNumber(min: number, max: number): z.ZodMiniNumber<number> {
  const error = (): string => t('common.numberBetween', { min, max });
  return z
    .number({ error })
    .check(z.refine((value) => Number.isInteger(value) && value >= min && value <= max, { error }));
}

export const calendarDay = z.string().check(z.refine(isDay, { error: () => t('events.noSuchDay') }));
