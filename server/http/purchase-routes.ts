import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { PurchaseService } from '../purchases/purchase-service';
import { restoreCodeSchema } from '../purchases/restore-code';

const bodySchema = z.object({ restoreCode: restoreCodeSchema });

export async function registerPurchaseRoutes(
  app: FastifyInstance,
  { service }: { service: PurchaseService },
): Promise<void> {
  app.removeContentTypeParser('text/plain');

  app.get('/v1/product', async () => service.product);

  app.post('/v1/purchases', async (request, reply) => {
    const response = await service.startPurchase(bodySchema.parse(request.body).restoreCode);
    return reply.code('checkoutUrl' in response ? 200 : 409).send(response);
  });

  app.post('/v1/entitlements', async (request) =>
    service.getEntitlement(bodySchema.parse(request.body).restoreCode),
  );
}
