export { GradingScreen as default } from '@/ui/value/GradingScreen';
