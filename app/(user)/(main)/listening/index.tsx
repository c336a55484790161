export { ListeningScreen as default } from '@/ui/listening/ListeningScreen';
