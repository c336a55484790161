export { BlockedUsersScreen as default } from '@/ui/settings/BlockedUsersScreen';
