export { CodeScreen as default } from '@/ui/account/CodeScreen';
