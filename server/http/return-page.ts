import type { FastifyInstance } from 'fastify';

import { renderPage } from './html-page';

export const RETURN_PATH = '/checkout/return';
const APP_LINK = 'obd-gear-indicator://upgrade';

export const RETURN_BODY_HTML = `
  <h1>Return to the app</h1>
  <p>The app checks your payment and shows the result.</p>
  <a class="button primary" href="${APP_LINK}">Open the app</a>`;

/** Checkout's last page. It only leads back to the app, and reads and changes no purchase. */
export async function registerReturnPage(app: FastifyInstance): Promise<void> {
  app.get(RETURN_PATH, (_request, reply) =>
    reply
      .type('text/html')
      // A browser may refuse to open an app without a tap, which the page's button then provides.
      .header('refresh', `0; url=${APP_LINK}`)
      .send(renderPage('Return to the app', RETURN_BODY_HTML)),
  );
}
