export { ReminderListScreen as default } from '@/features/reminders/ReminderListScreen'
