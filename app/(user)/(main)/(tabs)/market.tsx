export { MarketScreen as default } from '@/ui/market/MarketScreen';
