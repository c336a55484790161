export { AddRecordScreen as default } from '@/ui/catalog/AddRecordScreen';
