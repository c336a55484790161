export { MyMarketScreen as default } from '@/ui/market/MyMarketScreen';
