import { PRODUCTS } from './sale';
import { OFFICE_FAULTS, OFFICE_STATES } from './sample-office';

export const PANEL_SCRIPT_PATH = '/stand-in/office.js';

/** Replies hold whatever was typed or mailed, so they only ever go into `textContent`. */
export const PANEL_SCRIPT = `{
  const show = (id, text) => {
    const element = document.getElementById(id);
    if (element.textContent !== text) element.textContent = text;
  };
  const read = async (path) => (await (await fetch('/stand-in/' + path)).json()).data;

  async function refresh() {
    const [{ messages }, { activations }] = await Promise.all([read('mail'), read('ledger')]);
    const mail = messages.slice(0, 10).map(({ to, text }) => 'To: ' + to + '\\n' + text.trim());
    const ledger = Object.entries(activations).slice(-30).reverse().map((row) => row.join('  '));
    show('office-mail', mail.join('\\n\\n') || 'No mail yet. Ask the app for a sign-in code.');
    show('office-ledger', ledger.join('\\n') || 'No tickets sold yet.');
  }

  for (const form of document.querySelectorAll('form[data-office]')) {
    form.addEventListener('submit', async (event) => {
      event.preventDefault();
      const filled = [...new FormData(form)].filter(([, value]) => value !== '');
      const body = { ...Object.fromEntries(filled), confirm: form.elements.confirm?.checked };
      const reply = await fetch('/stand-in/' + form.dataset.office, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      const { data, error } = await reply.json();
      const sold = data?.receiptNumber && 'Receipt ' + data.receiptNumber;
      form.querySelector('output').textContent = error?.message ?? sold ?? 'Done.';
      await refresh();
    });
  }
  refresh();
  setInterval(refresh, 2000);
}`;

function select(label: string, name: string, values: readonly string[], blank = 'none'): string {
  const options = values.map((value) => `<option value="${value}">${value || blank}</option>`);
  return `<label>${label} <select name="${name}">${options.join('')}</select></label>`;
}

function form(endpoint: string, button: string, ...fields: string[]): string {
  return `<form data-office="${endpoint}">${fields.join('')}<button>${button}</button><output></output></form>`;
}

const TICKET_ID = '<label>Ticket id <input name="operatorTicketId" required></label>';

const SECTIONS = {
  'Sell sample tickets': form(
    'receipts',
    'Sell',
    '<label>E-mail <input name="email" type="email" required></label>',
    '<label>Tickets <input name="tickets" type="number" value="3" min="1" max="1000"></label>',
    select('Product', 'product', Object.keys(PRODUCTS)),
    select('Fare', 'farePeriod', ['', 'Peak', 'OffPeak']),
    select('Calendar month', 'month', ['', 'this', 'next']),
    select('Barcode', 'barcodeFormat', ['', 'Aztec', 'QR', 'PDF417'], 'each in turn'),
    '<label>Expires in minutes <input name="expiresInMinutes" type="number" min="1"></label>',
    '<label><input name="confirm" type="checkbox"> Recovery asks for a code</label>',
  ),
  Inbox: '<pre id="office-mail"></pre>',
  'Tickets, and how often each was activated': '<pre id="office-ledger"></pre>',
  'Refund, use, or activate on another phone': form(
    'tickets',
    'Apply',
    TICKET_ID,
    select('Event', 'event', ['refund', 'use', 'activate']),
  ),
  'Ticket office faults':
    form('faults', 'Set fault', TICKET_ID, select('Next activation', 'fault', OFFICE_FAULTS)) +
    form('office', 'Set state', select('The whole office is', 'state', OFFICE_STATES)),
};

/** The ticket office's part of the `/stand-in` page. */
export const OFFICE_PANEL =
  Object.entries(SECTIONS)
    .map(([title, content]) => `<section><h2>${title}</h2>${content}</section>`)
    .join('\n') + `<script src="${PANEL_SCRIPT_PATH}" defer></script>`;
