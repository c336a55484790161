import Disc3 from 'lucide-react-native/icons/disc-3';
import DiscAlbum from 'lucide-react-native/icons/disc-album';
import Library from 'lucide-react-native/icons/library';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShelfSheet } from '@/ui/collection/ShelfSheet';
import { useBulkActions } from '@/ui/collection/useBulkActions';
import type { Selection } from '@/ui/collection/useSelection';
import { AppText } from '@/ui/components/AppText';
import { GradeSheet } from '@/ui/components/GradePicker';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

/** The bulk actions. It stays mounted outside selection mode, so that its sheets can slide away. */
export function SelectionBar({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { records, isActive, stop } = selection;
  const { setGrade, setShelfLocation, deleteRecords } = useBulkActions(records, stop);
  const [visibleSheet, setVisibleSheet] = useState<'media' | 'sleeve' | 'shelf' | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  const actions = [
    { label: t('common.grade.mediaTitle'), icon: Disc3, run: () => setVisibleSheet('media') },
    { label: t('common.grade.sleeveTitle'), icon: DiscAlbum, run: () => setVisibleSheet('sleeve') },
    { label: t('collection.selection.shelf'), icon: Library, run: () => setVisibleSheet('shelf') },
    { label: t('common.delete'), icon: Trash2, run: deleteRecords, color: 'danger' as const },
  ];

  return (
    <>
      {isActive && (
        <Row role="toolbar" style={styles.bar}>
          {actions.map(({ label, icon, run, color }) => (
            <Touchable
              key={label}
              disabled={records.length === 0}
              onPress={run}
              style={styles.action}
            >
              <Icon icon={icon} size={22} color={color} />
              <AppText variant="tag" color={color} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
      {(['media', 'sleeve'] as const).map((kind) => (
        <GradeSheet
          key={kind}
          kind={kind}
          title={t(`common.grade.${kind}Title`)}
          isRequired
          isOpen={visibleSheet === kind}
          onClose={closeSheet}
          onChange={(grade) => setGrade(`${kind}_grade`, grade)}
        />
      ))}
      <ShelfSheet
        isOpen={visibleSheet === 'shelf'}
        onClose={closeSheet}
        canRemove={records.some((record) => record.shelf_location !== '')}
        onSave={setShelfLocation}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'stretch',
    gap: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm + 2,
  },
  label: { textAlign: 'center' },
}));
