import { useAppStore } from '../../hooks/useStores';

/** For display only: the stores check access at each change. */
export function useIsReadOnly(): boolean {
  return useAppStore('entitlement', (state) => state.accessStatus.kind === 'expired');
}
