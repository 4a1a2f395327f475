// The app's own session, ticket, backup, order and recovery code.
export * from '@/api/client';
export * from '@/features/backup/backupApi';
export * from '@/features/backup/backupFormat';
export * from '@/features/checkout/orders';
export * from '@/features/recovery/recoveryApi';
export * from '@/features/tickets/activation/activatorInstance';
export * from '@/storage/session';
export * from './tickets-feature';
