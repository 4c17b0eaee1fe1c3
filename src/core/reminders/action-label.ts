import { t } from '../text/translate';
import type { Action } from './notifications';

export const actionLabel = (action: Action): string =>
  action === 'snooze' ? t('reminders.snoozeDay') : t(`upNext.actions.${action}`);
