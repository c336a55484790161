import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listShelfLocations } from '@/core/shelfLocations';
import { useOwnedRecords } from '@/hooks/useCollection';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Row } from '@/ui/components/Layout';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';
import { TextField } from '@/ui/components/TextField';

interface ShelfFormProps {
  canRemove: boolean;
  /** An empty `location` removes the shelf location. */
  onSave: (location: string) => void;
}

const MAX_LOCATION_LENGTH = 100;
const MAX_SUGGESTION_COUNT = 8;

function ShelfForm({ canRemove, onSave }: ShelfFormProps) {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  const suggestions = useMemo(
    () => listShelfLocations(records).slice(0, MAX_SUGGESTION_COUNT),
    [records],
  );
  const [text, setText] = useState('');
  const location = text.trim();
  return (
    <>
      <TextField
        Input={BottomSheetTextInput}
        label={t('collection.shelf.label')}
        placeholder={t('collection.shelf.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_LOCATION_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => location && onSave(location)}
      />
      <Row isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={suggestion === location}
            onPress={() => setText(suggestion)}
          />
        ))}
      </Row>
      <Button label={t('common.save')} isDisabled={!location} onPress={() => onSave(location)} />
      {canRemove && (
        <Button
          label={t('collection.shelf.remove')}
          variant="destructive"
          onPress={() => onSave('')}
        />
      )}
    </>
  );
}

export function ShelfSheet({
  canRemove,
  onSave,
  ...sheet
}: ShelfFormProps & Omit<SheetProps, 'title'>) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('collection.shelf.title')}>
      <ShelfForm
        canRemove={canRemove}
        onSave={(location) => {
          sheet.onClose();
          onSave(location);
        }}
      />
    </Sheet>
  );
}
