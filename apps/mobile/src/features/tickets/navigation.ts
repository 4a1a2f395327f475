import { checkoutPrefill, type CheckoutPrefill } from '@rail/shared/schemas/checkout';
import { router } from 'expo-router';

/** Opens Buy with the stations and product of a ticket, or of the rider's trip. */
export function openBuyScreen(prefill: CheckoutPrefill): void {
  router.navigate({ pathname: '/buy', params: checkoutPrefill.safeParse(prefill).data });
}
