import { router } from 'expo-router';

/** Closes the current screen. One that a deep link opened leads to Collection. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
