import { and, desc, eq, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Checkout, CheckoutStatus } from '../payments/payment-gateway';
import type { ServerDatabase } from './database';
import { type CheckoutAttempt, checkoutAttempts as attempts } from './schema';

/** Each status, with the statuses that it may replace. No sequence leads back to an earlier one. */
const PRECEDING_STATUSES: Record<CheckoutStatus, CheckoutStatus[]> = {
  open: [],
  pending: ['open'],
  paid: ['open', 'pending'],
  cancelled: ['open', 'pending'],
  failed: ['open', 'pending'],
  revoked: ['open', 'pending', 'paid'],
};

/** Each write is one conditional statement, so concurrent requests and instances need no lock. */
export interface AttemptQueries {
  findLatestAttempt(restoreCodeHash: string): Promise<CheckoutAttempt | undefined>;
  findAttemptByCheckout(checkoutId: string): Promise<CheckoutAttempt | undefined>;
  /** Does nothing if a concurrent request has inserted the same attempt. */
  insertAttempt(restoreCodeHash: string, attemptNumber: number): Promise<void>;
  /** Resolves to false if the attempt is no longer open. */
  attachCheckout(attemptId: string, checkout: Checkout): Promise<boolean>;
  cancelWithoutCheckout(attemptId: string): Promise<void>;
  /** Does nothing unless `status` may replace the stored one. */
  advanceStatus(attemptId: string, status: CheckoutStatus): Promise<void>;
  /** Resolves to true for one caller only, if the last check was before `checkedBefore`. */
  claimRecheck(attemptId: string, checkedBefore: Date): Promise<boolean>;
  saveToken(attemptId: string, token: string, tokenPublicKey: string): Promise<void>;
}

export function createAttemptQueries(database: ServerDatabase): AttemptQueries {
  const latestAttemptQuery = database
    .select()
    .from(attempts)
    .where(eq(attempts.restoreCodeHash, sql.placeholder('restoreCodeHash')))
    .orderBy(desc(attempts.attemptNumber))
    .limit(1)
    .prepare('latest_attempt');

  async function updateAttempt(
    attemptId: string,
    condition: SQL,
    values: Partial<CheckoutAttempt>,
  ): Promise<boolean> {
    const { rowCount } = await database
      .update(attempts)
      .set(values)
      .where(and(eq(attempts.id, attemptId), condition));
    return rowCount === 1;
  }

  return {
    async findLatestAttempt(restoreCodeHash) {
      const rows = await latestAttemptQuery.execute({ restoreCodeHash });
      return rows[0];
    },
    async findAttemptByCheckout(checkoutId) {
      const rows = await database
        .select()
        .from(attempts)
        .where(eq(attempts.checkoutId, checkoutId));
      return rows[0];
    },
    async insertAttempt(restoreCodeHash, attemptNumber) {
      await database
        .insert(attempts)
        .values({ restoreCodeHash, attemptNumber, createdAt: new Date() })
        .onConflictDoNothing();
    },
    attachCheckout: (attemptId, { id, url }) =>
      updateAttempt(attemptId, eq(attempts.status, 'open'), { checkoutId: id, checkoutUrl: url }),
    async cancelWithoutCheckout(attemptId) {
      await updateAttempt(attemptId, isNull(attempts.checkoutId), { status: 'cancelled' });
    },
    async advanceStatus(attemptId, status) {
      const isReplaceable = inArray(attempts.status, PRECEDING_STATUSES[status]);
      await updateAttempt(attemptId, isReplaceable, { status, checkedAt: new Date() });
    },
    claimRecheck: (attemptId, checkedBefore) =>
      updateAttempt(attemptId, lt(attempts.checkedAt, checkedBefore), { checkedAt: new Date() }),
    async saveToken(attemptId, token, tokenPublicKey) {
      await updateAttempt(attemptId, eq(attempts.status, 'paid'), { token, tokenPublicKey });
    },
  };
}
