import { randomBytes } from 'node:crypto';
import type { Clock } from '@rail/api/common/clock';
import { ticketStatusAt } from '@rail/api/domain/tickets/ticket-rules';
import { isoInZone, wallClockToInstant } from '@rail/api/domain/timetable/time-zone';
import type { OfficeTicket, OfficeTicketList } from '@rail/api/modules/office/office-contract';
import { isNotYetValid } from '@rail/shared/rules/ticket-end';
import { issuedTicket } from '@rail/shared/schemas/tickets';
import type { Inbox } from '../mail/inbox';
import { PRODUCTS, type Sale } from './sale';

const FORMATS = issuedTicket.shape.barcodeFormat.options;

export interface OfficeNetwork {
  timeZone: string;
  /** Station names. The first two are the route of a sale that names none. */
  stations: readonly string[];
}

export interface Receipt {
  receiptNumber: string;
  email: string;
  confirm: boolean;
  operatorTicketIds: string[];
}

const randomId = (prefix: string): string =>
  `${prefix}-${randomBytes(5).toString('hex').toUpperCase()}`;

/** Its bytes are not UTF-8, so any step that treats them as text spoils them visibly. */
function sampleBarcode(operatorTicketId: string): string {
  const text = Buffer.from(`Sample, not valid for travel ${operatorTicketId} `);
  return Buffer.concat([text, Buffer.of(0x80, 0xe9, 0xff), randomBytes(16)]).toString('base64');
}

/** Every ticket that the office has sold, and what has become of it. */
export class TicketRegistry {
  readonly receipts = new Map<string, Receipt>();
  /** How often each ticket's window was started. */
  readonly activations = new Map<string, number>();
  private readonly tickets = new Map<string, OfficeTicket>();

  constructor(
    private readonly clock: Clock,
    private readonly network: OfficeNetwork,
    private readonly inbox: Inbox,
  ) {}

  sell(sale: Sale): Receipt {
    const { records } = PRODUCTS[sale.product];
    const bundles = Array.from({ length: sale.tickets }, () =>
      records > 1 ? { id: randomId('B'), size: records } : undefined,
    );
    const operatorTicketIds = Array.from({ length: sale.tickets * records }, (_, position) =>
      this.issue(sale, position, bundles[Math.floor(position / records)]),
    );
    const { email, confirm } = sale;
    const receipt = { receiptNumber: randomId('R'), email, confirm, operatorTicketIds };
    this.receipts.set(receipt.receiptNumber, receipt);
    this.inbox.deliver(
      email,
      `Sample receipt, not valid for travel\nReceipt number: ${receipt.receiptNumber}\n` +
        `E-mail: ${email}\n${sale.tickets} x ${PRODUCTS[sale.product].name}\n`,
    );
    return receipt;
  }

  read(operatorTicketIds: string[]): OfficeTicketList {
    const now = this.clock.now();
    const tickets = operatorTicketIds
      .flatMap((id) => this.tickets.get(id) ?? [])
      .map((ticket) => ({ ...ticket, status: ticketStatusAt(ticket, now) }));
    return { tickets, asOf: new Date(now).toISOString() };
  }

  boughtBy(email: string): OfficeTicketList {
    const own = [...this.receipts.values()].filter((receipt) => receipt.email === email);
    return this.read(own.flatMap((receipt) => receipt.operatorTicketIds));
  }

  /** Starts the window of a Ready ticket, and leaves any other as it is. */
  activate(operatorTicketId: string): void {
    const now = this.clock.now();
    const ticket = this.tickets.get(operatorTicketId);
    if (!ticket || ticketStatusAt(ticket, now) !== 'Ready' || isNotYetValid(ticket, now)) return;
    const end = Math.min(now + ticket.activeMinutes * 60_000, Date.parse(ticket.expiresAt));
    const window = { activatedAt: this.toLocalIso(now), activeUntil: this.toLocalIso(end) };
    this.update(operatorTicketId, { status: 'Active', ...window });
    this.activations.set(operatorTicketId, this.activations.get(operatorTicketId)! + 1);
  }

  update(operatorTicketId: string, fields: Partial<OfficeTicket>): void {
    const ticket = this.tickets.get(operatorTicketId)!;
    this.tickets.set(operatorTicketId, { ...ticket, ...fields, revision: ticket.revision + 1 });
  }

  private issue(sale: Sale, position: number, bundle: OfficeTicket['bundle']): string {
    const operatorTicketId = randomId('T');
    const product = PRODUCTS[sale.product];
    const lifeMinutes = sale.expiresInMinutes ?? product.expiresInMinutes;
    this.activations.set(operatorTicketId, 0);
    this.tickets.set(operatorTicketId, {
      operatorTicketId,
      product: product.name,
      origin: sale.origin ?? this.network.stations[0]!,
      destination: sale.destination ?? this.network.stations[1]!,
      riders: sale.riders,
      status: 'Ready',
      activatedAt: null,
      activeUntil: null,
      expiresAt: this.toLocalIso(this.clock.now() + lifeMinutes * 60_000),
      activeMinutes: sale.activeMinutes ?? product.activeMinutes,
      barcodePayload: sampleBarcode(operatorTicketId),
      barcodeFormat: sale.barcodeFormat ?? FORMATS[position % FORMATS.length]!,
      sample: true,
      revision: 1,
      kind: product.kind,
      ...(bundle && { bundle }),
      ...(sale.farePeriod && { farePeriod: sale.farePeriod }),
      eitherDirection: sale.eitherDirection,
      ...(sale.month && this.calendarMonth(sale.month === 'next' ? 1 : 0)),
    });
    return operatorTicketId;
  }

  private calendarMonth(
    monthsAhead: number,
  ): Pick<OfficeTicket, 'validFrom' | 'expiresAt' | 'activeMinutes'> {
    const today = new Date(this.toLocalIso(this.clock.now()).slice(0, 10));
    const startOf = (ahead: number): number =>
      wallClockToInstant(
        Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + ahead),
        this.network.timeZone,
      );
    // It ends at 23:59 on the last day, so that its expiry does not name the month after.
    const [start, end] = [startOf(monthsAhead), startOf(monthsAhead + 1) - 60_000];
    return {
      validFrom: this.toLocalIso(start),
      expiresAt: this.toLocalIso(end),
      activeMinutes: (end - start) / 60_000,
    };
  }

  private toLocalIso(ms: number): string {
    return isoInZone(ms, this.network.timeZone);
  }
}
