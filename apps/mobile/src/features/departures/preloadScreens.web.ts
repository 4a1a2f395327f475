/* eslint-disable imports/no-restricted-paths -- a route's chunk can be named only by its file */

/** A browser fetches a route on first use, so what is stored for it would not open in a tunnel. */
export function preloadScreens(): void {
  void Promise.allSettled([
    import('../../../app/trip/[tripId]'),
    import('../../../app/connection'),
    import('../../../app/stations'),
    import('../../../app/timetable'),
    import('../../../app/departed'),
    import('../../../app/alerts'),
    import('../../../app/(tabs)/tickets'),
    import('../../../app/(tabs)/radar'),
    import('../../../app/(tabs)/passport'),
    import('../../../app/(tabs)/settings'),
  ]);
}
