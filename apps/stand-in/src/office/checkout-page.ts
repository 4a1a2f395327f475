import type { CheckoutPrefill } from '@rail/shared/schemas/checkout';
import escapeHtml from 'escape-html';
import { Router, urlencoded } from 'express';
import { errorHandler } from './error-handler';
import { PRODUCTS } from './sale';
import type { SampleOffice } from './sample-office';

export const CHECKOUT_DONE_PATH = '/stand-in/checkout-done';

export const checkoutPath = (orderId: string): string => `/stand-in/checkout/${orderId}`;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: Canvas }
  main { max-width: 26rem; margin: auto; padding: 1.25rem }
  h1 { font-size: 1.4rem; margin: 0 }
  form { display: grid; gap: .35rem }
  label { font-weight: 600; margin-top: .4rem }
  select, button { font: inherit; min-height: 48px; min-width: 0; padding: 0 .75rem; border-radius: 8px }
  button { margin-top: .6rem; font-weight: 600; border: 1px solid GrayText }
  button:first-of-type { margin-top: 1.1rem; background: #1e3a8a; color: #fff }`;

const FARE_OPTIONS: [string, string][] = [
  ['', 'Any time'],
  ['Peak', 'Peak'],
  ['OffPeak', 'Off-peak'],
];
const MONTH_OPTIONS: [string, string][] = [
  ['', 'The usual time'],
  ['this', 'This calendar month'],
  ['next', 'Next calendar month'],
];

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample checkout</title><style>${STYLE}</style>
<main aria-label="Sample checkout"><h1>Sample checkout</h1>${content}</main></html>`;
}

function selectField(
  label: string,
  name: string,
  options: [string, string][],
  chosenText?: string,
): string {
  const items = options.map(
    ([value, text]) =>
      `<option value="${escapeHtml(value)}"${text === chosenText ? ' selected' : ''}>${escapeHtml(text)}</option>`,
  );
  return `<label for="${name}">${label}</label><select id="${name}" name="${name}">${items.join('')}</select>`;
}

function orderForm(stations: readonly string[], prefill: CheckoutPrefill): string {
  const asOptions = (texts: readonly string[]): [string, string][] =>
    texts.map((text) => [text, text]);
  const products = Object.entries(PRODUCTS).map(([id, { name }]): [string, string] => [id, name]);
  const {
    origin = stations[0],
    destination = stations.find((name) => name !== origin),
    product,
  } = prefill;
  return `<p>No card is taken and nothing is charged. Tickets are samples, not valid for travel.</p>
<form method="post">
  ${selectField('From', 'origin', asOptions(stations), origin)}
  ${selectField('To', 'destination', asOptions(stations), destination)}
  ${selectField('Ticket', 'product', products, product)}
  ${selectField('Fare', 'farePeriod', FARE_OPTIONS)}
  ${selectField('Good for', 'month', MONTH_OPTIONS)}
  ${selectField('How many', 'tickets', asOptions(['1', '2', '3', '4', '5']))}
  <button name="action" value="pay">Pay</button>
  <button name="action" value="cancel">Cancel order</button>
</form>`;
}

/** The pages that the app's web view shows. */
export function checkoutPages({ orders, network }: SampleOffice): Router {
  const path = '/stand-in/checkout/:orderId';
  return Router()
    .get(CHECKOUT_DONE_PATH, (_request, response) => {
      response.send(renderPage('<p>This checkout is over. Return to the app.</p>'));
    })
    .get(path, (request, response) => {
      const order = orders.payable(request.params.orderId);
      if (order) response.send(renderPage(orderForm(network.stations, order.prefill)));
      else response.redirect(303, CHECKOUT_DONE_PATH);
    })
    .post(path, urlencoded(), (request, response) => {
      const form = Object.fromEntries(
        Object.entries(request.body ?? {}).filter(([, value]) => value !== ''),
      );
      if (form.action === 'cancel') orders.cancel(request.params.orderId);
      else orders.pay(request.params.orderId, form);
      response.redirect(303, CHECKOUT_DONE_PATH);
    })
    .use(errorHandler);
}
