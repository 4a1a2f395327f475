export { ReminderTasks } from './ReminderTasks';
export { RemindSheet } from './components/RemindSheet';
export { ReminderList } from './components/ReminderList';
export { ReminderSettings } from './components/ReminderSettings';
