export { MessagesScreen as default } from '@/ui/chat/MessagesScreen';
