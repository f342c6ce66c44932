import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Connection } from '../../database/connection';
import { readEntitlement, writeEntitlement } from '../../database/entitlementRepository';
import {
  getAccessStatus,
  selectTrialStart,
  type AccessStatus,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import type { Services } from '../../services/Services';

export const TRIAL_START_KEY = 'trialStartedAt';

interface EntitlementState {
  entitlement: Entitlement;
  /** The status as of the last `refreshAccessStatus`, for display. */
  accessStatus: AccessStatus;
  refreshAccessStatus(): void;
  /** Reads the clock, so it is exact at the instant of expiry. */
  hasFullAccess(): boolean;
  /** Records a successful answer of the app store. */
  recordStoreAnswer(unlocked: boolean): void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** The next launch repeats the write, so a failure loses nothing. */
function logWriteFailure(error: unknown): void {
  console.warn('Entitlement write failed', error);
}

async function loadEntitlement(
  { clock, keyValueStore }: Services,
  connection: Connection,
): Promise<Entitlement> {
  const stored = await connection.runQuery(readEntitlement);
  const storedMarker = await keyValueStore.getItem(TRIAL_START_KEY);
  const trialStartedAt = selectTrialStart(
    [stored?.trialStartedAt ?? null, storedMarker],
    clock.getWallTimeMs(),
  );
  const entitlement = { unlocked: false, lastVerifiedAt: null, ...stored, trialStartedAt };

  if (stored?.trialStartedAt !== trialStartedAt) {
    await connection.runTransaction((database) => writeEntitlement(database, entitlement));
  }
  if (storedMarker !== trialStartedAt) {
    await keyValueStore.setItem(TRIAL_START_KEY, trialStartedAt).catch(logWriteFailure);
  }
  return entitlement;
}

export async function createEntitlementStore(
  services: Services,
  connection: Connection,
): Promise<EntitlementStore> {
  const { appLifecycle, billing, clock } = services;
  const storedEntitlement = await loadEntitlement(services, connection);
  /** Increases with each verification and answer, which makes earlier verifications obsolete. */
  let generation = 0;

  const store = createStore<EntitlementState>((set, get) => ({
    entitlement: storedEntitlement,
    accessStatus: getAccessStatus(storedEntitlement, clock.getWallTimeMs()),
    refreshAccessStatus() {
      const accessStatus = getAccessStatus(get().entitlement, clock.getWallTimeMs());
      if (!shallow(accessStatus, get().accessStatus)) set({ accessStatus });
    },
    hasFullAccess() {
      get().refreshAccessStatus();
      return get().accessStatus.kind !== 'expired';
    },
    recordStoreAnswer(unlocked) {
      generation++;
      const lastVerifiedAt = new Date(clock.getWallTimeMs()).toISOString();
      const entitlement = { ...get().entitlement, unlocked, lastVerifiedAt };
      set({ entitlement });
      get().refreshAccessStatus();
      connection
        .runTransaction((database) => writeEntitlement(database, entitlement))
        .catch(logWriteFailure);
    },
  }));

  async function verifyUnlock(): Promise<void> {
    const requestGeneration = ++generation;
    const unlocked = await billing.isUnlocked().catch(() => null);
    const isCurrent = generation === requestGeneration;
    if (unlocked !== null && isCurrent) store.getState().recordStoreAnswer(unlocked);
  }

  billing.addChangeListener(store.getState().recordStoreAnswer);
  appLifecycle.addListener((visibility) => {
    if (visibility !== 'foreground') return;
    store.getState().refreshAccessStatus();
    void verifyUnlock();
  });
  void verifyUnlock();
  return store;
}
