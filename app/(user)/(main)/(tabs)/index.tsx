export { CollectionScreen as default } from '@/ui/collection/CollectionScreen';
