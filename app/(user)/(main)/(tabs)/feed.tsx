export { FeedScreen as default } from '@/ui/feed/FeedScreen';
