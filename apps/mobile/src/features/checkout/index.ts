export { PendingOrderNotice } from './components/PendingOrderNotice';
export { useFinalizePendingOrder } from './hooks/useFinalizePendingOrder';
