import { createContext, use, useCallback, useEffect, useState } from 'react';

export const IMAGE_TIMEOUT_MS = 5000;

/** Delays an export until the returned function is called. Null outside an export. */
export const AddPendingImageContext = createContext<(() => () => void) | null>(null);

/**
 * Makes the export of the enclosing card wait until `onReady` is called, or for IMAGE_TIMEOUT_MS.
 * Once `hasTimedOut` is true, the caller must draw a fallback in place of the image.
 */
export function useCardImage(): { hasTimedOut: boolean; onReady: () => void } {
  const addPendingImage = use(AddPendingImageContext);
  const [status, setStatus] = useState<'loading' | 'ready' | 'timedOut'>('loading');

  useEffect(() => {
    if (!addPendingImage || status !== 'loading') return;
    const removePendingImage = addPendingImage();
    const timer = setTimeout(() => setStatus('timedOut'), IMAGE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      removePendingImage();
    };
  }, [addPendingImage, status]);

  const onReady = useCallback(
    () => setStatus((current) => (current === 'loading' ? 'ready' : current)),
    [],
  );
  return { hasTimedOut: status === 'timedOut', onReady };
}
