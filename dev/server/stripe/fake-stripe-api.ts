import type { IncomingHttpHeaders } from 'node:http';

import { fastify } from 'fastify';
import type Stripe from 'stripe';

import { parseForm } from './parse-form';
import {
  disputeListSchema,
  sessionCreateSchema,
  sessionListSchema,
  sessionRetrieveSchema,
} from './request-schemas';

interface FakePaymentIntent extends Pick<Stripe.PaymentIntent, 'id' | 'status'> {
  latest_charge: Pick<Stripe.Charge, 'id' | 'refunded' | 'disputed'> | null;
}

interface FakeSession extends Pick<
  Stripe.Checkout.Session,
  'id' | 'url' | 'status' | 'payment_status'
> {
  payment_intent: FakePaymentIntent | null;
}

/** Tests assign to this data and read it. */
interface FakeStripeData {
  sessions: FakeSession[];
  disputes: Pick<Stripe.Dispute, 'charge' | 'status'>[];
  requests: { headers: IncomingHttpHeaders; body: unknown }[];
  /** The number of coming requests that get no response. */
  unansweredRequestCount: number;
}

interface FakeStripeApi {
  data: FakeStripeData;
  address: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
  close(): Promise<void>;
}

/** A loopback stand-in for the four Stripe endpoints that the gateway calls. */
export async function startFakeStripeApi(): Promise<FakeStripeApi> {
  const data: FakeStripeData = {
    sessions: [],
    disputes: [],
    requests: [],
    unansweredRequestCount: 0,
  };
  const app = fastify({
    routerOptions: { querystringParser: parseForm },
    forceCloseConnections: true,
  });

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, parseForm(body.toString())),
  );
  app.addHook('preHandler', async ({ id, headers, body }, reply) => {
    data.requests.push({ headers, body });
    reply.header('request-id', id);
    if (data.unansweredRequestCount === 0) return;
    data.unansweredRequestCount -= 1;
    reply.hijack();
  });
  app.setErrorHandler(({ message }: Error, _request, reply) =>
    reply.code(400).send({ error: { type: 'invalid_request_error', message } }),
  );

  app.post('/v1/checkout/sessions', async ({ body, headers }): Promise<FakeSession> => {
    sessionCreateSchema.parse(body);
    const id = `cs_${headers['idempotency-key']}`;
    const url = `${app.listeningOrigin}/pay/${id}`;
    return { id, url, status: 'open', payment_status: 'unpaid', payment_intent: null };
  });

  app.get<{ Params: { id: string } }>('/v1/checkout/sessions/:id', async ({ params, query }) => {
    sessionRetrieveSchema.parse(query);
    const session = data.sessions.find(({ id }) => id === params.id);
    if (!session) throw new Error(`No such checkout.session: ${params.id}`);
    return session;
  });

  app.get('/v1/checkout/sessions', async ({ query }) => {
    const paymentId = sessionListSchema.parse(query).payment_intent;
    return { data: data.sessions.filter((session) => session.payment_intent?.id === paymentId) };
  });

  app.get('/v1/disputes', async ({ query }) => {
    const { charge } = disputeListSchema.parse(query);
    return { data: data.disputes.filter((dispute) => dispute.charge === charge) };
  });

  const { hostname, port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  return { data, address: { host: hostname, port, protocol: 'http' }, close: () => app.close() };
}
