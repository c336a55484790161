export { NotificationSettingsScreen as default } from '@/ui/settings/NotificationSettingsScreen';
