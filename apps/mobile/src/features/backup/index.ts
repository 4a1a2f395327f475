export { useAutoBackup, useBackupStatus } from './hooks/useBackupStatus';
