import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UNVALUED_CAUSES } from '@/core/collectionValue';
import { formatNumber } from '@/i18n/format';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { useCauseTexts } from '@/ui/value/useCauseTexts';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** A row for each reason that records have no value. Renders nothing when all have one. */
export function UnvaluedSection() {
  const { t } = useTranslation();
  const getCauseTexts = useCauseTexts();
  const { unvaluedRecords } = useCollectionValue();
  const causes = UNVALUED_CAUSES.filter((cause) => unvaluedRecords[cause].length > 0);
  if (causes.length === 0) return null;
  return (
    <Section title={t('value.sources.unvalued')}>
      <ListCard>
        {causes.map((cause) => (
          <ListRow
            key={cause}
            title={getCauseTexts(cause).title}
            subtitle={getCauseTexts(cause).remedy}
            value={formatNumber(unvaluedRecords[cause].length)}
            onPress={() => router.push(`/value/unvalued/${cause}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
