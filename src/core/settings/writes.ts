import type { Writer } from '../context';
import type { Settings } from './settings';

export async function changeSettings(writer: Writer, changes: Partial<Settings>): Promise<void> {
  writer.setSettings(changes);
}
