import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { GenreChips } from '@/ui/components/GenreChips';
import { GradeSheet } from '@/ui/components/GradePicker';
import { Sheet } from '@/ui/components/Sheet';
import { describeFilter, type Facet, FACETS, type MarketFilter } from '@/ui/market/marketFilter';
import { PriceRangeFields } from '@/ui/market/PriceRangeFields';
import { GUTTER, SPACING } from '@/ui/tokens';

interface FilterBarProps {
  filter: MarketFilter;
  onChange: (filter: MarketFilter) => void;
}

/** One chip per facet. An unset one opens its sheet, and a set one clears it. */
export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { formatExact, formatRounded } = useMoneyFormat();
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const selectedTexts = describeFilter(filter, (amount) =>
    (amount % 100 ? formatExact : formatRounded)(amount),
  );
  const closeSheet = () => setOpenFacet(null);
  const getSheetProps = (facet: Facet) => ({
    title: t(`market.filters.${facet}`),
    isOpen: openFacet === facet,
    onClose: closeSheet,
  });

  function applyAndClose(changes: MarketFilter): void {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {FACETS.map((facet) => {
          const selectedText = selectedTexts[facet];
          return (
            <Chip
              key={facet}
              role={selectedText ? 'checkbox' : 'button'}
              label={selectedText ?? t(`market.filters.${facet}`)}
              isSelected={!!selectedText}
              trailingIcon={selectedText ? X : ChevronDown}
              onPress={() =>
                selectedText ? onChange({ ...filter, [facet]: undefined }) : setOpenFacet(facet)
              }
            />
          );
        })}
      </ScrollView>
      <Sheet {...getSheetProps('genre')}>
        <GenreChips
          value={filter.genre ?? []}
          onChange={(genre) => onChange({ ...filter, genre })}
        />
        <Button label={t('market.filters.show')} onPress={closeSheet} />
      </Sheet>
      <GradeSheet
        {...getSheetProps('grade')}
        title={t('market.filters.gradeTitle')}
        kind="media"
        isRequired
        value={filter.grade}
        onChange={(grade) => applyAndClose({ grade: grade ?? undefined })}
      />
      <Sheet {...getSheetProps('price')}>
        <PriceRangeFields onSubmit={(price) => applyAndClose({ price })} />
      </Sheet>
      <Sheet {...getSheetProps('kind')}>
        <ChoiceList
          choices={(['sale', 'trade'] as const).map((kind) => ({
            value: kind,
            title: t(`market.kinds.${kind}`),
          }))}
          value={filter.kind}
          onChange={(kind) => applyAndClose({ kind })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
