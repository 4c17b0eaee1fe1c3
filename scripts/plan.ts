import { parseArgs } from 'node:util';
import { createFakeDevice } from '@test/fakes/device';
import { openApp } from '@/core/app';
import { readBackupFile, replaceAll } from '@/core/backup/restore';
import { fail, localFile } from './lib/local-file';

async function plan(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { now: { type: 'string' } } });
  const [path] = positionals;
  const { now = new Date().toISOString() } = values;
  if (!path || Number.isNaN(Date.parse(now)))
    throw new Error('Usage: npm run -s plan -- BACKUP.json --now 2027-01-06T10:00:00Z');
  const device = createFakeDevice({ platform: 'ios', now, zone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  const { store, jobs } = await openApp(device);
  await store.write(replaceAll, await readBackupFile(await localFile(path)));
  await jobs.settled();
  if (jobs.failing().length > 0) throw new Error('The reminders could not be planned.');
  const held = (await device.notifications.pending()).map(({ at, title, body, contactIds, actions }) => ({
    at: new Date(at).toISOString(),
    title,
    body,
    contactIds,
    actions,
  }));
  console.log(JSON.stringify(held, null, 2));
}

plan().catch(fail);
