import { backup } from './backup';
import { circles } from './circles';
import { common } from './common';
import { contacts } from './contacts';
import { due } from './due';
import { events } from './events';
import { files } from './files';
import { importing } from './importing';
import { logs } from './logs';
import { onboarding } from './onboarding';
import { reminders } from './reminders';
import { settings } from './settings';
import { upNext } from './up-next';

export const en = {
  backup,
  circles,
  common,
  contacts,
  due,
  events,
  files,
  importing,
  logs,
  onboarding,
  reminders,
  settings,
  upNext,
};
