export { AllPressingsScreen as default } from '@/ui/discover/AllPressingsScreen';
