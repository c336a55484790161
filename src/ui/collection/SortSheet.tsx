import { useTranslation } from 'react-i18next';

import { getDefaultSort, type RecordSort, SORT_FIELDS } from '@/core/recordSort';
import { ChoiceList } from '@/ui/components/ChoiceList';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';

interface SortSheetProps extends Omit<SheetProps, 'title'> {
  sort: RecordSort;
  onChange: (sort: RecordSort) => void;
}

/** Choosing a field or a direction closes the sheet. */
export function SortSheet({ sort, onChange, ...sheet }: SortSheetProps) {
  const { t } = useTranslation();
  const directions =
    getDefaultSort(sort.field).direction === 'ascending'
      ? (['ascending', 'descending'] as const)
      : (['descending', 'ascending'] as const);

  function chooseSort(chosenSort: RecordSort): void {
    sheet.onClose();
    onChange(chosenSort);
  }

  return (
    <Sheet {...sheet} title={t('collection.sort.heading')}>
      <ChoiceList
        choices={SORT_FIELDS.map((field) => ({
          value: field,
          title: t(`collection.sort.${field}.name`),
        }))}
        value={sort.field}
        onChange={(field) => chooseSort(field === sort.field ? sort : getDefaultSort(field))}
      />
      <SegmentedControl
        options={directions.map((direction) => ({
          value: direction,
          label: t(`collection.sort.${sort.field}.${direction}`),
        }))}
        value={sort.direction}
        onChange={(direction) => chooseSort({ ...sort, direction })}
      />
    </Sheet>
  );
}
