import type { FastifyInstance } from 'fastify';

import type { PurchaseService } from '../purchases/purchase-service';

export const WEBHOOK_PATH = '/v1/webhooks/stripe';
const BODY_LIMIT_BYTES = 512 * 1024;

interface WebhookRequest {
  Body: Buffer | undefined;
  Headers: { 'stripe-signature'?: string };
}

export async function registerWebhookRoute(
  app: FastifyInstance,
  { service }: { service: PurchaseService },
): Promise<void> {
  // The signature covers the exact bytes. The parser applies only inside this plugin.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  // Stripe sends every customer's events from a few addresses, so they have no rate limit.
  const options = { bodyLimit: BODY_LIMIT_BYTES, config: { rateLimit: false } } as const;
  app.post<WebhookRequest>(WEBHOOK_PATH, options, async ({ body, headers }) => {
    await service.handleWebhook(body ?? Buffer.alloc(0), headers['stripe-signature'] ?? '');
    return { received: true };
  });
}
