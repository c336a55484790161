import type { ComponentProps } from 'react';

import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';

/** A QueryContent whose `children` render a whole screen. */
export function QueryScreen<Data>(props: ComponentProps<typeof QueryContent<Data>>) {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <ScrollScreen>
      <QueryContent {...props} />
    </ScrollScreen>
  );
}
