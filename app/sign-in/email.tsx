export { EmailScreen as default } from '@/ui/account/EmailScreen';
