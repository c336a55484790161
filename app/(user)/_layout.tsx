export { UserLayout as default } from '@/ui/navigation/UserLayout';
