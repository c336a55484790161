export { ModeratorScreen as default } from '@/ui/moderation/ModeratorScreen';
