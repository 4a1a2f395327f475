export { PassportTasks } from './PassportTasks';
export { TrackedRides } from './components/TrackedRides';
export { recordRides } from './passportStore';
