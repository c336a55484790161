import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the first `length` items, and the Section action that shows or hides the rest. */
export function useCollapsibleList<Item>(items: readonly Item[], length: number) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const action = {
    label: t(isExpanded ? 'value.showFewer' : 'value.showMore'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return {
    visibleItems: isExpanded ? items : items.slice(0, length),
    action: items.length > length ? action : undefined,
  };
}
