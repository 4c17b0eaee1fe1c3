export { ReminderHealthScreen as default } from '@/screens/reminders/reminder-health-screen';
