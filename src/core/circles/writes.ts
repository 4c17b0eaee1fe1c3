import { moveToCircle } from '../contacts/writes';
import type { Reader, Writer } from '../context';
import { updateRows } from '../database/bulk';
import { followingIntervals } from '../due/reschedule';
import { Refusal } from '../refusal';
import { t } from '../text/translate';
import type { CircleFields } from './circle';
import { readCircles } from './reads';

async function memberIds({ db }: Reader, circleId: string): Promise<string[]> {
  const members = await db.selectFrom('contacts').select('id').where('circleId', '=', circleId).execute();
  return members.map(({ id }) => id);
}

export async function addCircle(writer: Writer, fields: CircleFields): Promise<string> {
  const { db, now } = writer;
  const id = writer.newId();
  const sortOrder = ((await readCircles(writer)).at(-1)?.sortOrder ?? -1) + 1;
  await db
    .insertInto('circles')
    .values({ ...fields, id, sortOrder, isPredefined: false, createdAt: now, updatedAt: now })
    .execute();
  return id;
}

export async function editCircle(writer: Writer, id: string, fields: Partial<CircleFields>): Promise<void> {
  await followingIntervals(writer, await memberIds(writer, id), () =>
    writer.db
      .updateTable('circles')
      .set({ ...fields, updatedAt: writer.now })
      .where('id', '=', id)
      .execute(),
  );
}

export async function moveCircleUp(writer: Writer, id: string): Promise<void> {
  const ids = (await readCircles(writer)).map((circle) => circle.id);
  const others = ids.filter((other) => other !== id);
  others.splice(Math.max(0, ids.indexOf(id) - 1), 0, id);
  await updateRows(
    writer.db,
    'circles',
    others.map((other, sortOrder) => ({ id: other, sortOrder })),
  );
}

/** Refused while it has people, unless they are given a circle to move to. */
export async function deleteCircle(writer: Writer, id: string, moveToId: string | null = null): Promise<void> {
  if ((await readCircles(writer)).length < 2) throw new Refusal(t('circles.lastCircle'));
  const members = await memberIds(writer, id);
  if (moveToId) await moveToCircle(writer, members, moveToId);
  else if (members.length > 0) throw new Refusal(t('circles.moveContactsFirst'));
  await writer.db.deleteFrom('circles').where('id', '=', id).execute();
}
