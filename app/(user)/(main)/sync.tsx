export { UnsentChangesScreen as default } from '@/ui/sync/UnsentChangesScreen';
