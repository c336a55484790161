export { redirectSystemPath } from '@/ui/import/linkReturn';
