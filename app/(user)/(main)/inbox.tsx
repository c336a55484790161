export { InboxScreen as default } from '@/ui/inbox/InboxScreen';
