export { HistoryScreen as default } from '@/ui/listening/HistoryScreen';
