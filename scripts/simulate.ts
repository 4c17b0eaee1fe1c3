import { entries, range } from 'remeda';
import type { Job } from '@/core/jobs';
import { remindersJob } from '@/core/reminders/job';
import { fail } from './lib/local-file';
import { literalScheduling } from './simulation/literal';
import { TARGETS } from './simulation/targets';
import { USERS, type User } from './simulation/users';
import { type Figures, liveYear } from './simulation/year';

const SEEDS = 20;

const LABELS: Record<keyof Figures, string> = {
  mostADay: 'notifications in a day',
  mostPending: 'pending',
  twice: 'sent twice',
  longestSilence: 'days of silence while overdue',
  forgotten: '60 days overdue and unnamed',
  mostFirstDue: 'first due days on one day',
  missedBirthdays: 'birthdays unannounced',
  withoutOwn: 'without their own first reminder',
};

async function worstOf(user: User, schedule: Job['run'], spread: boolean): Promise<(figure: keyof Figures) => number> {
  const years: Figures[] = [];
  for (const seed of range(1, SEEDS + 1)) years.push(await liveYear(user, seed, schedule, spread));
  return (figure) => Math.max(...years.map((year) => year[figure]));
}

async function simulate(): Promise<void> {
  for (const [key, user] of entries(USERS)) {
    const [ours, literal] = [
      await worstOf(user, remindersJob.run, true),
      await worstOf(user, literalScheduling, false),
    ];
    const rows = entries(TARGETS[key]).map(([figure, limit]) => ({
      figure: LABELS[figure],
      limit,
      app: ours(figure),
      literal: literal(figure),
    }));
    console.log(`${user.name}: the worst of ${SEEDS} seeds`);
    console.table(rows);
    for (const { figure } of rows.filter(({ app, limit }) => app > limit)) fail(`Missed: ${figure}`);
  }
}

simulate().catch(fail);
