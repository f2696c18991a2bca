import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { readCredentials } from '../../session/credentials';
import { endSession, endSessionAndErase, resetSession } from '../../session/endSession';
import { requestAccessToken } from '../../sync/apiClient';
import { hasErrorCode, NetworkError } from '../../sync/errors';
import type { ApiRequest, HttpClient } from '../../sync/httpClient';
import type { ParentClient } from '../parentClient';
import { PARENT_OUTBOX } from '../sync/parentOutbox';

/** Needs no network. Discards the queued operations that would be outdated at the next sign-in. */
export async function signOut({ store, installation }: ParentClient): Promise<void> {
  await store.write((transaction) => {
    for (const { id, operation } of transaction.getRecords(PARENT_OUTBOX)) {
      if (operation.type === 'sendMenu' || operation.type === 'updateFamily') {
        transaction.deleteRecord(PARENT_OUTBOX, id);
      }
    }
  });
  await resetSession(installation);
}

/**
 * Erases this phone's data only after the server has acknowledged the deletion. device_revoked
 * is no acknowledgement: a phone that was removed from a live account receives it too.
 */
export async function deleteAccount(client: ParentClient): Promise<void> {
  const { installation, deviceId, familyId } = client;
  // Not client.api: the deletion revokes this device, and a sync that notices first closes the
  // client, which would abort this request before its response.
  const { http } = installation;
  const credentials = await readCredentials(installation);
  if (!credentials) throw new Error(`Device ${deviceId} has no stored credentials`);
  try {
    const accessToken = await requestAccessToken(http, credentials);
    await requestDeletion(http, accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'device_revoked')) throw error;
    return endSession(installation, deviceId);
  }
  await endSessionAndErase(installation, familyId);
}

/** Repeats the request if its response is lost, because a deleted account issues no new accessToken. */
async function requestDeletion(http: HttpClient, accessToken: string): Promise<void> {
  const request: ApiRequest = { method: 'DELETE', path: '/family', accessToken };
  try {
    await http.requestJson(request, AcknowledgementSchema);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    await http.requestJson(request, AcknowledgementSchema);
  }
}
