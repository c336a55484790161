export { AllRoomsScreen as default } from '@/ui/discover/AllRoomsScreen';
