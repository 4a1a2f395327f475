export { StationsStorageNotice } from './components/StationsStorageNotice';
