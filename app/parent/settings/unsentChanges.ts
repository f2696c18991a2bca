import type { Reader } from '../../storage/definitions';
import { getQueuedEntries } from '../sync/parentOutbox';

/** Returns one sentence for each kind of change that signing out would discard. */
export function describeUnsentChanges(reader: Reader): string[] {
  const sentences = getQueuedEntries(reader, 'sendMenu').map(
    ({ operation }) => `“${operation.menu.title}” will not go to the tablet.`,
  );
  if (getQueuedEntries(reader, 'cancelMenu').length > 0) {
    sentences.push('A menu that you took back may stay on the tablet until you sign in.');
  }
  if (getQueuedEntries(reader, 'updateFamily').length > 0) {
    sentences.push('Your change to the nickname or Read aloud will be lost.');
  }
  return sentences;
}
