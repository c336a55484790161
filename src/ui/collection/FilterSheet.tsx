import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EMPTY_FILTER,
  type Facet,
  FACETS,
  listChosenOptions,
  listFacetOptions,
  toggleFilterOption,
  UNGRADED,
} from '@/core/recordFilter';
import { i18n } from '@/i18n';
import { ResultSummary } from '@/ui/collection/ResultSummary';
import type { RecordQuery } from '@/ui/collection/useRecordQuery';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { Column, Row } from '@/ui/components/Layout';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';
import { SPACING } from '@/ui/tokens';

function getOptionLabel(facet: Facet, option: string): string {
  if (facet === 'decade') return i18n.t('collection.filter.decade', { decade: option });
  return option === UNGRADED ? i18n.t('collection.filter.ungraded') : option;
}

function FacetOptions({ facet, query }: { facet: Facet; query: RecordQuery }) {
  const { t } = useTranslation();
  const { ownedRecords, filter, setFilter } = query;
  const options = useMemo(() => listFacetOptions(ownedRecords, facet), [facet, ownedRecords]);
  if (options.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText role="heading" variant="detailStrong" color="textMuted">
        {t(`collection.filter.facets.${facet}`)}
      </AppText>
      <Row isWrapping>
        {options.map((option) => (
          <Chip
            key={option}
            label={getOptionLabel(facet, option)}
            isSelected={filter[facet].includes(option)}
            onPress={() => setFilter(toggleFilterOption(filter, facet, option))}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Offers the options that occur in the collection. Each choice applies at once. */
export function FilterSheet({
  query,
  ...sheet
}: Omit<SheetProps, 'title'> & { query: RecordQuery }) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('collection.filter.title')}>
      <ResultSummary query={query} />
      {FACETS.map((facet) => (
        <FacetOptions key={facet} facet={facet} query={query} />
      ))}
      <Row isWrapping>
        <Button
          label={t('collection.filter.clear')}
          variant="secondary"
          isDisabled={!query.hasFilter}
          onPress={() => query.setFilter(EMPTY_FILTER)}
        />
        <Button
          label={t('collection.filter.show', { count: query.results.length })}
          onPress={sheet.onClose}
          style={styles.showButton}
        />
      </Row>
    </Sheet>
  );
}

/** The chosen options. Pressing one removes it. */
export function ChosenFilterChips({ query: { filter, setFilter } }: { query: RecordQuery }) {
  return (
    <Row isWrapping style={styles.chosenOptions}>
      {listChosenOptions(filter).map(({ facet, option }) => (
        <Chip
          key={`${facet}:${option}`}
          label={getOptionLabel(facet, option)}
          isSelected
          trailingIcon={X}
          onPress={() => setFilter(toggleFilterOption(filter, facet, option))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  showButton: { flexGrow: 1 },
  chosenOptions: { marginTop: SPACING.sm },
});
