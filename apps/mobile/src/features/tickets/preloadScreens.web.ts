/* eslint-disable imports/no-restricted-paths -- a route's chunk can be named only by its file */

/** A browser fetches a route or the encoder on first use, which in a tunnel is too late. */
export function preloadTicketScreens(): void {
  void Promise.allSettled([
    import('../../../app/(tabs)/tickets'),
    import('../../../app/activate'),
    import('./barcode/drawBarcode'),
  ]);
}
