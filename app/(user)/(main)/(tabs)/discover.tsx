export { DiscoverScreen as default } from '@/ui/discover/DiscoverScreen';
