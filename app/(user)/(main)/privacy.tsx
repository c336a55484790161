export { PrivacyScreen as default } from '@/ui/about/PrivacyScreen';
