export { EditProfileScreen as default } from '@/ui/settings/EditProfileScreen';
