import {
  type ConsentChoice,
  getLastChangeMs,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import {
  commitSharingState,
  fetchSharingState,
  updateSharingState,
} from '../../database/tables/science';
import {writeBatch} from '../../database/writeBatch';
import type {AccountResources} from '../../session/accountContext';
import {enqueueFirst, type OutboxOperation} from '../outbox';
import type {ChangeApplier} from '../syncFeature';
import {runWithScienceLock} from './scienceLock';

const CONSENT_SUBJECT_ID = 'consent';

const putConsent = async (
  {client}: AccountResources,
  choice: ConsentChoice,
): Promise<ScienceConsent> =>
  (await client.put<ScienceConsent>('/consent', choice)).data;

/** Needs the science lock. */
export const sendPendingWithdrawal = async (
  resources: AccountResources,
): Promise<void> => {
  const {database} = resources;
  if ((await fetchSharingState(database)).isWithdrawalPending) {
    const serverConsent = await putConsent(resources, {granted: false});
    await commitSharingState(database, {
      serverConsent,
      isWithdrawalPending: false,
    });
  }
};

export const withdrawConsentOperation: OutboxOperation = {
  type: 'consent.withdraw',

  send: async resources => {
    await runWithScienceLock(resources.database, () =>
      sendPendingWithdrawal(resources),
    );
    return 'done';
  },
};

/** Takes effect on this phone at once, also offline. */
export const withdrawConsent = ({database}: AccountResources): Promise<void> =>
  writeBatch(database, async batch => {
    await updateSharingState(batch, {isWithdrawalPending: true});
    enqueueFirst(batch, withdrawConsentOperation, CONSENT_SUBJECT_ID);
  });

/** Needs a connection: a queued grant could arrive after a later withdrawal on another phone. */
export const grantConsent = async (
  resources: AccountResources,
): Promise<void> => {
  try {
    await runWithScienceLock(resources.database, async () => {
      // The withdrawal must reach the server first, so that grantedAt moves past it.
      await sendPendingWithdrawal(resources);
      const serverConsent = await putConsent(resources, {granted: true});
      await commitSharingState(resources.database, {serverConsent});
    });
  } catch (error) {
    // Only the response may have been lost, and the angler is told that sharing is off.
    await withdrawConsent(resources);
    throw error;
  }
};

export const applyConsentChanges: ChangeApplier<ScienceConsent> = async (
  batch,
  {records: [serverConsent]},
) => {
  const state = await fetchSharingState(batch.database);
  // A page that was in flight during this phone's own change is older than the stored consent.
  if (
    serverConsent &&
    getLastChangeMs(serverConsent) > getLastChangeMs(state.serverConsent)
  ) {
    // The other phone may have deleted records of a token that both hold.
    await updateSharingState(batch, {serverConsent, isTallyCurrent: false});
  }
};
