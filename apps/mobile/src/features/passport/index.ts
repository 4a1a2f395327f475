export { PassportTasks } from './PassportTasks';
export { RideSheet } from './components/RideSheet';
export { TrackedRideRow } from './components/TrackedRideRow';
export { useTrackedRide } from './passportStore';
