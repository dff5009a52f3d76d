import type { KeyObject } from 'node:crypto';

import type { AttemptQueries } from '../database/attempt-queries';
import type { CheckoutAttempt } from '../database/schema';
import type { CheckoutStatus, PaymentGateway, Product } from '../payments/payment-gateway';
import { exportPublicKey, signEntitlementToken } from './entitlement-token';
import type { Reconciler } from './reconciler';
import { formatReceiptDescription, hashRestoreCode } from './restore-code';

type PurchaseResponse = { checkoutUrl: string } | { status: 'paid' | 'pending' };

type EntitlementResponse =
  { status: 'paid'; token: string } | { status: Exclude<CheckoutStatus, 'paid'> | 'none' };

interface PurchaseServiceDependencies {
  queries: AttemptQueries;
  reconciler: Reconciler;
  gateway: PaymentGateway;
  product: Product;
  signingKey: KeyObject;
}

export interface PurchaseService {
  product: Product;
  /** Resolves to the code's open checkout, or to the status that forbids another payment. */
  startPurchase(restoreCode: string): Promise<PurchaseResponse>;
  getEntitlement(restoreCode: string): Promise<EntitlementResponse>;
  handleWebhook(rawBody: Buffer, signature: string): Promise<void>;
}

export function createPurchaseService(dependencies: PurchaseServiceDependencies): PurchaseService {
  const { queries, reconciler, gateway, product, signingKey } = dependencies;
  const publicKey = exportPublicKey(signingKey);

  async function getToken(attempt: CheckoutAttempt): Promise<string> {
    if (attempt.token && attempt.tokenPublicKey === publicKey) return attempt.token;
    const claims = { productId: product.id, transactionId: attempt.id };
    const token = await signEntitlementToken(claims, signingKey);
    await queries.saveToken(attempt.id, token, publicKey);
    return token;
  }

  async function startPurchase(restoreCode: string): Promise<PurchaseResponse> {
    const restoreCodeHash = hashRestoreCode(restoreCode);
    const attempt = await reconciler.reconcileRestoreCode(restoreCodeHash);
    if (attempt?.status === 'paid' || attempt?.status === 'pending') {
      return { status: attempt.status };
    }
    if (attempt?.status !== 'open') {
      // Concurrent requests insert the same number, so all of them continue with one attempt.
      await queries.insertAttempt(restoreCodeHash, (attempt?.attemptNumber ?? 0) + 1);
      return startPurchase(restoreCode);
    }
    if (attempt.checkoutUrl) return { checkoutUrl: attempt.checkoutUrl };

    const description = formatReceiptDescription(product.title, restoreCode);
    const checkout = await gateway.createCheckout({ attemptId: attempt.id, product, description });
    // A URL leaves the server only once it is stored, so every payment can be reconciled.
    const isStored = await queries.attachCheckout(attempt.id, checkout);
    return isStored ? { checkoutUrl: checkout.url } : startPurchase(restoreCode);
  }

  return {
    product,
    startPurchase,
    async getEntitlement(restoreCode) {
      const attempt = await reconciler.reconcileRestoreCode(hashRestoreCode(restoreCode));
      if (!attempt) return { status: 'none' };
      if (attempt.status !== 'paid') return { status: attempt.status };
      return { status: 'paid', token: await getToken(attempt) };
    },
    async handleWebhook(rawBody, signature) {
      const checkoutId = await gateway.resolveWebhook(rawBody, signature);
      if (checkoutId) await reconciler.reconcileCheckout(checkoutId);
    },
  };
}
