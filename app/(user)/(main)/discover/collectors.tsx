export { AllCollectorsScreen as default } from '@/ui/discover/AllCollectorsScreen';
