export { AllPressingsScreen as default } from '@/ui/discover/SeeAllScreens';
