import { remindersJob } from '@/core/reminders/job';
import { literalScheduling } from './literal';
import { TARGETS } from './targets';
import { USERS } from './users';
import { liveYear } from './year';

test.each(Object.keys(USERS).flatMap((user) => [1, 2].map((seed) => [user, seed])))(
  'a year of the %s user, seed %i, meets every target',
  async (user, seed) => {
    const figures = await liveYear(USERS[user], seed, remindersJob.run, true);

    expect(Object.keys(TARGETS[user]).filter((figure) => figures[figure] > TARGETS[user][figure])).toEqual([]);
  },
);

test('the simulation sees the plain way go quiet', async () => {
  const { longestSilence, missedBirthdays } = await liveYear(USERS.absent, 1, literalScheduling, false);

  expect(longestSilence).toBeGreaterThan(14);
  expect(missedBirthdays).toBeGreaterThan(0);
});
