export { ImportScreen as default } from '@/ui/import/ImportScreen';
