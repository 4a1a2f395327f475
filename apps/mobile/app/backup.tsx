export { BackupScreen as default } from '@/features/backup/screen/BackupScreen';
