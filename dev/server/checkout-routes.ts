import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { WEBHOOK_PATH } from '../../server/http/webhook-route';
import { CHECKOUT_STATUSES } from '../../server/payments/payment-gateway';
import {
  CHECKOUT_ACTIONS,
  getCheckoutPath,
  renderCheckoutPage,
  renderClosingPage,
  renderPaymentsPage,
} from './checkout-pages';
import type { FakePaymentGateway } from './fake-payment-gateway';

const actionSchema = z.object({ id: z.string(), status: z.enum(CHECKOUT_STATUSES) });

/** Serves the fake gateway's checkout page, and at `/` the list of its payments. */
export async function registerCheckoutRoutes(
  app: FastifyInstance,
  { gateway }: { gateway: FakePaymentGateway },
): Promise<void> {
  // The forms have no fields: each button has its own URL.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => null);

  app.get('/', (_request, reply) =>
    reply.type('text/html').send(renderPaymentsPage([...gateway.checkouts.values()].reverse())),
  );

  app.get<{ Params: { id: string } }>(getCheckoutPath(':id'), (request, reply) => {
    const checkout = gateway.checkouts.get(request.params.id);
    if (!checkout) return reply.callNotFound();
    return reply.type('text/html').send(renderCheckoutPage(checkout));
  });

  app.post(`${getCheckoutPath(':id')}/:status`, async (request, reply) => {
    const { id, status } = actionSchema.parse(request.params);
    const checkout = gateway.checkouts.get(id);
    if (!checkout) return reply.callNotFound();
    if (!CHECKOUT_ACTIONS[checkout.status][status]) return reply.redirect(getCheckoutPath(id));

    const wasOpen = checkout.status === 'open';
    checkout.status = status;
    await app.inject({ method: 'POST', url: WEBHOOK_PATH, ...gateway.createSignedWebhook(id) });
    return wasOpen ? reply.type('text/html').send(renderClosingPage()) : reply.redirect('/');
  });
}
