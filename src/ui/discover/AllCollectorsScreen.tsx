import { useTranslation } from 'react-i18next';

import { CollectorSuggestionList } from '@/ui/discover/CollectorSuggestionList';
import { SuggestionsScreen } from '@/ui/discover/SuggestionsScreen';

export function AllCollectorsScreen() {
  const { t } = useTranslation();
  return (
    <SuggestionsScreen title={t('discover.collectors.title')}>
      {({ collectors }) => <CollectorSuggestionList collectors={collectors} />}
    </SuggestionsScreen>
  );
}
