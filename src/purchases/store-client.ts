import * as z from 'zod/mini';

import { UNPAID_STATUSES } from '../domain/purchase/entitlement';
import type { Product } from '../domain/purchase/product';
import type { PurchaseRecord } from './purchase-store';

const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_CONFLICT = 409;

const productSchema = z.object({
  id: z.string(),
  title: z.string(),
  price: z.int().check(z.positive()),
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
});
const checkoutSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });
const purchaseRecordSchema = z.union([
  z.object({ status: z.literal('paid'), token: z.string() }),
  z.object({ status: z.enum(UNPAID_STATUSES) }),
]);

/** Every method rejects on a network error, a timeout, an error status or an unexpected body. */
interface StoreClient {
  fetchProduct(): Promise<Product>;
  /** Resolves to null if `restoreCode` is already paid or pending. */
  fetchCheckoutUrl(restoreCode: string): Promise<string | null>;
  fetchPurchaseRecord(restoreCode: string): Promise<PurchaseRecord>;
}

async function parseResponse<Body>(response: Response, schema: z.ZodMiniType<Body>): Promise<Body> {
  if (!response.ok) {
    throw new Error(`Store request failed: url=${response.url}, status=${response.status}`);
  }
  return schema.parse(await response.json());
}

export function createStoreClient(storeUrl: string | null): StoreClient {
  async function sendRequest(path: string, options?: RequestInit): Promise<Response> {
    if (!storeUrl) throw new Error(`Store request needs storeUrl: path=${path}`);
    return fetch(storeUrl.replace(/\/$/, '') + path, {
      ...options,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  function postRestoreCode(path: string, restoreCode: string): Promise<Response> {
    return sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ restoreCode }),
    });
  }

  return {
    async fetchProduct() {
      return parseResponse(await sendRequest('/v1/product'), productSchema);
    },
    async fetchCheckoutUrl(restoreCode) {
      const response = await postRestoreCode('/v1/purchases', restoreCode);
      if (response.status === HTTP_CONFLICT) return null;
      return (await parseResponse(response, checkoutSchema)).checkoutUrl;
    },
    async fetchPurchaseRecord(restoreCode) {
      const response = await postRestoreCode('/v1/entitlements', restoreCode);
      return parseResponse(response, purchaseRecordSchema);
    },
  };
}
