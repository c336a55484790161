import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CollectionRecord } from '@/core/types';
import { ListCardItem } from '@/ui/components/Card';
import { RecordRow } from '@/ui/components/RecordRow';
import { GUTTER, SPACING } from '@/ui/tokens';

interface RecordPickerListProps {
  records: readonly CollectionRecord[];
  onPick: (record: CollectionRecord) => void;
  trailing?: ReactNode;
  emptyState: ReactElement;
}

/** The results under a search field, of which the user taps one. */
export function RecordPickerList({ records, onPick, trailing, emptyState }: RecordPickerListProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === records.length - 1}>
          <RecordRow record={item} trailing={trailing} onPress={() => onPick(item)} />
        </ListCardItem>
      )}
      ListEmptyComponent={emptyState}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + SPACING.xl }}
    />
  );
}
