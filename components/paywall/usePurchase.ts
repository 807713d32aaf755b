import { useMutation } from '@tanstack/react-query';

import { i18n } from '@/lib/i18n';
import { getAccountPath, getSignInPath } from '@/lib/navigation';
import { buyPlan, restorePurchase, type PurchaseStatus } from '@/store/billing';
import { playHaptic } from '@/store/haptics';
import { runWithSession } from '@/store/sessionGuard';
import { showSnackbar } from '@/store/useSnackbarStore';

type PurchaseRequest = { action: 'buy'; planId: string } | { action: 'restore' };

interface PurchaseState {
  pendingAction?: PurchaseRequest['action'];
  /** How the last request ended. */
  status?: PurchaseStatus;
  startRequest: (request: PurchaseRequest) => void;
}

async function runRequest(request: PurchaseRequest): Promise<PurchaseStatus> {
  const status = await (request.action === 'buy' ? buyPlan(request.planId) : restorePurchase());
  if (status === 'active') {
    playHaptic('completion');
    showSnackbar({ text: i18n.t('paywall:statuses.active') });
  }
  return status;
}

/** Without a live session, a request opens Account, which returns to `paywallPath`. */
export function usePurchase(paywallPath: string): PurchaseState {
  const { mutate, isPending, variables, data } = useMutation({ mutationFn: runRequest });
  const startRequest = (request: PurchaseRequest): void => {
    // A guest with a purchase to restore usually has an account already.
    const getGuestPath = request.action === 'restore' ? getSignInPath : getAccountPath;
    runWithSession(paywallPath, () => mutate(request), getGuestPath);
  };
  return { pendingAction: isPending ? variables.action : undefined, status: data, startRequest };
}
