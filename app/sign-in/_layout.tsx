export { SignInLayout as default } from '@/ui/account/SignInLayout';
