export { MainLayout as default } from '@/ui/navigation/MainLayout';

/** Puts the tabs under a screen that a deep link opens, so that Back leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };
