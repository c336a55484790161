export { AllRoomsScreen as default } from '@/ui/discover/SeeAllScreens';
