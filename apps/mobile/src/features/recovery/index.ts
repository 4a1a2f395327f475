export { PendingRecoveryNotice } from './components/PendingRecoveryNotice';
export { useAutomaticImport } from './hooks/useAutomaticImport';
