export { ReminderSettings } from './ReminderSettings';
