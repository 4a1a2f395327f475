export { AccountTasks } from './AccountTasks';
export { AccountRows } from './components/AccountRows';
export { CodeEntry } from './components/CodeEntry';
export { DemoMailNotice } from './components/DemoMailNotice';
export { SignInRequired } from './components/SignInRequired';
export { TicketingNotConnected } from './components/TicketingNotConnected';
export { useAccountRemountKey } from './hooks/useAccountRemountKey';
