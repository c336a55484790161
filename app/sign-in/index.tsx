export { WelcomeScreen as default } from '@/ui/account/WelcomeScreen';
