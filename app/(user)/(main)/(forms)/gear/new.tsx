export { NewGearScreen as default } from '@/ui/gear/GearScreens';
