export { DeleteAccountScreen as default } from '@/ui/settings/DeleteAccountScreen';
