export { NotificationsRow } from './NotificationsRow';
export { PendingScans } from './pending/PendingScans';
export { usePendingScans } from './ScanQueueContext';
export { ScanQueueProvider } from './ScanQueueProvider';
export { useScansLeft, useStartScan } from './useStartScan';
