import type { EventFields, EventType } from '@/core/events/event';
import { readFile } from '@/core/import/read-file';
import { fail, localFile } from './lib/local-file';

function dateOf(events: EventFields[], type: EventType): Pick<EventFields, 'month' | 'day' | 'year'> | null {
  const event = events.find((candidate) => candidate.type === type);
  return event ? { month: event.month, day: event.day, year: event.year } : null;
}

async function inspect(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s inspect -- FILE');
  const { people, problems } = await readFile(await localFile(path));
  const listed = people.map(({ name, phones, emails, events }) => ({
    name,
    phones,
    emails,
    birthday: dateOf(events, 'birthday'),
    anniversary: dateOf(events, 'anniversary'),
  }));
  console.log(JSON.stringify({ people: listed, problems }, null, 2));
}

inspect(process.argv[2]).catch(fail);
