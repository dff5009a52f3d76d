import type { AttemptQueries } from '../database/attempt-queries';
import type { CheckoutAttempt } from '../database/schema';
import type { PaymentGateway } from '../payments/payment-gateway';

const RECHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** Longer than a gateway request with all its retries. */
const CHECKOUT_CREATION_TIMEOUT_MS = 20_000;

interface ReconcilerDependencies {
  queries: AttemptQueries;
  gateway: PaymentGateway;
  onRecheckError(error: Error): void;
}

/** Copies the gateway's current status to the database, so order and repetition do not matter. */
export interface Reconciler {
  /** Ignores a checkout that this server did not create. */
  reconcileCheckout(checkoutId: string): Promise<void>;
  /** Resolves to the code's latest attempt, reconciled if its stored status may be out of date. */
  reconcileRestoreCode(restoreCodeHash: string): Promise<CheckoutAttempt | undefined>;
}

export function createReconciler({
  queries,
  gateway,
  onRecheckError,
}: ReconcilerDependencies): Reconciler {
  async function reconcileAttempt({ id, checkoutId, createdAt }: CheckoutAttempt): Promise<void> {
    if (checkoutId) {
      await queries.advanceStatus(id, await gateway.fetchCheckoutStatus(checkoutId));
    } else if (Date.now() - createdAt.getTime() > CHECKOUT_CREATION_TIMEOUT_MS) {
      // Stripe replays an error for as long as it keeps the idempotency key, so retire the key.
      await queries.cancelWithoutCheckout(id);
    }
  }

  async function claimDailyRecheck({ id, checkedAt }: CheckoutAttempt): Promise<boolean> {
    const checkedBefore = new Date(Date.now() - RECHECK_INTERVAL_MS);
    return checkedAt < checkedBefore && queries.claimRecheck(id, checkedBefore);
  }

  return {
    async reconcileCheckout(checkoutId) {
      const attempt = await queries.findAttemptByCheckout(checkoutId);
      if (attempt) await reconcileAttempt(attempt);
    },
    async reconcileRestoreCode(restoreCodeHash) {
      const attempt = await queries.findLatestAttempt(restoreCodeHash);
      if (attempt?.status === 'open' || attempt?.status === 'pending') {
        await reconcileAttempt(attempt);
      } else if (attempt?.status === 'paid' && (await claimDailyRecheck(attempt))) {
        // A gateway outage must not stop a paid purchase from being restored.
        await reconcileAttempt(attempt).catch(onRecheckError);
      } else {
        return attempt;
      }
      return queries.findLatestAttempt(restoreCodeHash);
    },
  };
}
