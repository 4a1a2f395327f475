export { PendingRecoveryNotice } from './components/PendingRecoveryNotice';
export { useAutomaticImport } from './hooks/useAutomaticImport';
export { useRecoveryAttempt } from './hooks/useRecoveryAttempt';
