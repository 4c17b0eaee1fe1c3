import * as z from 'zod/mini';
import { INTERVAL_UNITS, MAX_INTERVAL_VALUE } from '../due/interval';
import { nameUpTo, wholeNumber } from '../fields';
import { fold } from '../text/characters';
import { t } from '../text/translate';
import { CIRCLE_NAME_LIMIT, type CircleFields } from './circle';

export const circleShape = {
  name: nameUpTo(CIRCLE_NAME_LIMIT),
  color: z.string().check(z.regex(/^#([\da-f]{3}|[\da-f]{6})$/i)),
  intervalValue: wholeNumber(1, MAX_INTERVAL_VALUE),
  intervalUnit: z.enum(INTERVAL_UNITS),
  notifyHour: z.nullable(wholeNumber(0, 23)),
  weekdaysOnly: z.boolean(),
};

export const circleSchema = (otherNames: string[]): z.ZodMiniType<CircleFields, CircleFields> =>
  z.object({
    ...circleShape,
    name: circleShape.name.check(
      z.refine((name) => !otherNames.map(fold).includes(fold(name)), { error: () => t('circles.nameTaken') }),
    ),
  });
