import { useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/**
 * Returns a function that gives equal bodies the same id and different bodies different ids. The
 * server answers a repeated id with the existing row, which would drop the edits of a resent form.
 */
export function useRequestId(): (body: object) => string {
  const { createId } = useServices();
  const [idsByBody] = useState(() => new Map<string, string>());
  return (body) => {
    const key = JSON.stringify(body);
    const id = idsByBody.get(key) ?? createId();
    idsByBody.set(key, id);
    return id;
  };
}
