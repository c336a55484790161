export { SetupScreen as default } from '@/ui/account/SetupScreen';
