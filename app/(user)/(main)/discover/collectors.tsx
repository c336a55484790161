export { AllCollectorsScreen as default } from '@/ui/discover/SeeAllScreens';
