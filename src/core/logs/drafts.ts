import { omit } from 'remeda';
import { defineCell } from '../cell';
import type { Writer } from '../context';
import type { Day } from '../day';
import type { Log, LogSource } from './log';
import { addLog, editLog, type LogInput } from './writes';

type Draft = Pick<LogInput, 'agenda' | 'notes'>;

/** Half-written notes, by the id of the person or of the log being edited. They outlive the app being killed. */
export const logDrafts = defineCell<Record<string, Draft>>('logDrafts', {});

export async function keepDraft(writer: Writer, key: string, draft: Draft | null): Promise<void> {
  const others = omit(writer.cell(logDrafts), [key]);
  writer.setCell(logDrafts, draft ? { ...others, [key]: draft } : others);
}

export type LogTarget = { draftKey: string; edited: Log | null; source: LogSource };

/** Saves the form and drops its draft. Returns the next due day, when it is about one person who has one. */
export async function saveLog(
  writer: Writer,
  { draftKey, edited, source }: LogTarget,
  input: LogInput,
): Promise<Day | null> {
  await (edited ? editLog(writer, edited.id, input) : addLog(writer, input, source));
  await keepDraft(writer, draftKey, null);
  const [only, second] = input.contactIds;
  if (!only || second) return null;
  const person = await writer.db
    .selectFrom('contacts')
    .select('nextDueAt')
    .where('id', '=', only)
    .where('mode', '=', 'keepInTouch')
    .executeTakeFirst();
  return person && person.nextDueAt > writer.today ? person.nextDueAt : null;
}
