import { defineCell } from '../cell';
import type { Channel } from '../logs/log';
import type { Store } from '../store';
import type { Instant } from '../time';
import type { ReachLink } from './reach';

/** The user left for another app to reach someone, and has not yet said whether they did. */
export type Attempt = { contactId: string; channel: Channel; at: Instant };

export const openAttempts = defineCell<Attempt[]>('openAttempts', []);

const replaceAttempt = (store: Store, contactId: string, attempts: Attempt[]): Promise<unknown> =>
  store.write(async (writer) => {
    const others = writer.cell(openAttempts).filter((attempt) => attempt.contactId !== contactId);
    writer.setCell(openAttempts, [...others, ...attempts]);
  });

/** Opens the first link that an app takes. False when none does. */
export async function reachOut(store: Store, contactId: string, links: ReachLink[]): Promise<boolean> {
  // Saved before leaving, since the system may end this app during the call. A full disk must not stop the call.
  for (const { url, channel } of links) {
    await replaceAttempt(store, contactId, [{ contactId, channel, at: store.device.now() }]).catch(() => {});
    if (await store.device.openLink(url)) return true;
  }
  await replaceAttempt(store, contactId, []);
  return false;
}
