import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { PaymentGatewayError } from '../payments/payment-gateway';

function describeError(error: Partial<FastifyError>): { statusCode: number; message?: string } {
  if (error instanceof ZodError) {
    const causes = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    return { statusCode: 400, message: causes.join('; ') };
  }
  if (error instanceof DrizzleQueryError) {
    return { statusCode: 503, message: 'Database unavailable' };
  }
  if (error instanceof PaymentGatewayError) {
    return error.code === 'invalid-webhook'
      ? { statusCode: 400, message: error.message }
      : { statusCode: 503, message: 'Payment provider unavailable' };
  }
  // Fastify's own client errors: invalid JSON, an oversized body, a media type, the rate limit.
  if (error.statusCode && error.statusCode < 500) {
    return { statusCode: error.statusCode, message: error.message };
  }
  return { statusCode: 500, message: 'Internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, message } = describeError(error);
  // Drizzle's wrapper error quotes the query's parameters, so its cause is logged instead.
  if (statusCode >= 500) request.log.error(error.cause ?? error);
  reply.code(statusCode).send({ error: message });
}
