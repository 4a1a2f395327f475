import { z } from 'zod';

/** POST /v1/checkout, then POST /v1/checkout/finalize. The app makes the id and saves it first. */
export const orderRequest = z.object({ orderId: z.string().regex(/^[\w-]{8,64}$/) });

/**
 * POST /v1/checkout. Repeating it gives the same order. Finalizing an order that is not paid
 * answers 409 `order_unpaid`; one that can no longer be paid, 409 `order_closed`.
 */
export const checkoutReply = z.object({
  /** The office's checkout page. A path alone is on the backend's own origin. */
  url: z.string(),
  /** The checkout is over once the web view reaches this address. */
  returnUrl: z.string(),
  /** Further origins that the web view may load: the payment provider's. */
  origins: z.array(z.string()),
});
export type CheckoutReply = z.infer<typeof checkoutReply>;

const prefillText = z.string().max(200).optional();

/** What the checkout's form starts with. The office may ignore it, and the rider may change it. */
export const checkoutPrefill = z.object({
  origin: prefillText,
  destination: prefillText,
  originId: prefillText,
  destinationId: prefillText,
  product: prefillText,
});
export type CheckoutPrefill = z.infer<typeof checkoutPrefill>;
