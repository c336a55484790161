import type { Schemas } from '@/core/types';

/** The deep link at which Discogs' consent page ends. It has no screen. */
export const LINK_RETURN_PATH = 'discogs-link';

/** Returns what completes the link, or null if the user declined or closed the browser. */
export function parseLinkReturn(url: string | null): Schemas['LinkCompletionRequest'] | null {
  const query = new URLSearchParams(url?.split(/[?#]/)[1]);
  const attemptId = query.get('attempt_id');
  const verifier = query.get('verifier');
  return attemptId && verifier ? { attempt_id: attemptId, verifier } : null;
}

/** Android gives the link to the router as well as to the auth session. The router ignores it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes(`/${LINK_RETURN_PATH}?`)) return path;
  return initial ? '/' : null;
}
