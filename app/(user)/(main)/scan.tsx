export { ScanScreen as default } from '@/ui/scan/ScanScreen';
