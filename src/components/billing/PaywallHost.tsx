import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useStores';
import { Sheet } from '../ui/Sheet';
import { PaywallOffer } from './PaywallOffer';
import { PaywallSuccess } from './PaywallSuccess';

/** Shows the Paywall sheet whenever a gated action requests it. */
export function PaywallHost(): ReactElement | null {
  const reason = useAppStore('paywall', (state) => state.reason);
  const closePaywall = useAppStore('paywall', (state) => state.closePaywall);
  const isUnlocked = useAppStore('entitlement', (state) => state.entitlement.unlocked);
  if (reason === null) return null;

  return (
    <Sheet onClose={closePaywall}>
      {isUnlocked ? (
        <PaywallSuccess onContinue={closePaywall} />
      ) : (
        <PaywallOffer reason={reason} onDecline={closePaywall} />
      )}
    </Sheet>
  );
}
