/** A browser fetches a route on first use, so a kept trip would not open in a tunnel. */
export function preloadTrip(): void {
  // eslint-disable-next-line imports/no-restricted-paths -- a route's chunk can be named only by its file
  import('../../../app/trip/[tripId]').catch(() => {});
}
