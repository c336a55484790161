export { CrashScreen as ErrorBoundary } from '@/ui/navigation/MessageScreens';
export { RootLayout as default } from '@/ui/navigation/RootLayout';
