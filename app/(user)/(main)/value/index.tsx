export { ValueScreen as default } from '@/ui/value/ValueScreen';
