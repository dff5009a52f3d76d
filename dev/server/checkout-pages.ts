import { renderPage } from '../../server/http/html-page';
import { RETURN_BODY_HTML } from '../../server/http/return-page';
import type { CheckoutStatus } from '../../server/payments/payment-gateway';
import { formatPrice } from '../../src/domain/purchase/product';
import type { FakeCheckout } from './fake-payment-gateway';

/** For each status, the statuses that a button can set, with the button's label. */
export const CHECKOUT_ACTIONS: Record<CheckoutStatus, Partial<Record<CheckoutStatus, string>>> = {
  // As on Stripe, leaving the page keeps the checkout open.
  open: { paid: 'Pay', pending: 'Pay later', failed: 'Fail', open: 'Cancel' },
  pending: { paid: 'Complete payment', failed: 'Fail' },
  paid: { revoked: 'Refund' },
  cancelled: {},
  failed: {},
  revoked: {},
};

const HEADER_HTML = `
  <style>
    .tag { color: #ff9f0a; font-size: 13px; font-weight: 600; letter-spacing: 1px; }
    .card { display: grid; gap: 4px; margin-top: 12px; padding: 20px; border-radius: 20px; background: #121316; }
    .card header { display: flex; align-items: center; justify-content: space-between; }
    .price { font-size: 32px; font-weight: 700; }
    .status { padding: 4px 12px; border-radius: 99px; background: #1e2025; font-size: 13px; }
    .status.paid { color: #2fefa6; }
    .status.pending { color: #ff9f0a; }
    .status.failed, .status.revoked { color: #ff4a3d; }
    code { color: #f5f6f7; font-size: 15px; white-space: nowrap; }
    form { display: grid; gap: 12px; }
    p a { color: #f5f6f7; }
  </style>
  <span class="tag">TEST MODE · NO MONEY MOVES</span>`;

export function getCheckoutPath(checkoutId: string): string {
  return `/dev/checkouts/${checkoutId}`;
}

function renderCheckout({ id, product, description, status }: FakeCheckout): string {
  const buttons = Object.entries(CHECKOUT_ACTIONS[status]).map(
    ([nextStatus, label]) =>
      `<button class="button ${nextStatus === 'paid' ? 'primary' : ''}"
        formaction="${getCheckoutPath(id)}/${nextStatus}">${label}</button>`,
  );
  return `
    <section class="card">
      <header>
        <span class="price">${formatPrice(product)}</span>
        <span class="status ${status}">${status}</span>
      </header>
      <p>${description.replace(/[\w-]{24}/, '<code>$&</code>')}</p>
    </section>
    <form method="post">${buttons.join('')}</form>`;
}

export function renderCheckoutPage(checkout: FakeCheckout): string {
  return renderPage(
    'Checkout',
    `${HEADER_HTML}<h1>Checkout</h1>${renderCheckout(checkout)}
    <p>Settle or refund it later under <a href="/">Payments</a>.</p>`,
  );
}

export function renderPaymentsPage(checkouts: FakeCheckout[]): string {
  const listHtml = checkouts.map(renderCheckout).join('') || '<p>None yet. Tap Buy in the app.</p>';
  return renderPage('Payments', `${HEADER_HTML}<h1>Payments</h1>${listHtml}`);
}

/** Closes the browser preview's popup. On a phone, the button leads back to the app. */
export function renderClosingPage(): string {
  const scriptHtml = '<script>if (window.opener) window.close()</script>';
  return renderPage('Return to the app', RETURN_BODY_HTML + scriptHtml);
}
