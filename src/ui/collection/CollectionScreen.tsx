import { useTranslation } from 'react-i18next';

import { useOwnedRecords, useRepositories } from '@/hooks/useCollection';
import { OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { SleeveWithDisc } from '@/ui/components/Disc';
import { GradeField } from '@/ui/components/GradePicker';
import { GradeAndValue, RecordRow } from '@/ui/components/RecordRow';
import { ScrollScreen, TabScreen } from '@/ui/components/Screen';
import { showErrorToast } from '@/ui/toast';

export function CollectionScreen() {
  const { t } = useTranslation();
  const records = useOwnedRecords();
  const repositories = useRepositories();
  const [firstRecord] = records;
  return (
    <TabScreen title={t('common.tabs.collection')}>
      <ScrollScreen>
        <OfflineBanner areEditsSaved />
        <SleeveWithDisc size={150} />
        <ListCard>
          {records.slice(0, 5).map((record) => (
            <RecordRow
              key={record.id}
              record={record}
              trailing={<GradeAndValue record={record} />}
            />
          ))}
        </ListCard>
        {firstRecord && (
          <GradeField
            kind="media"
            value={firstRecord.media_grade}
            onChange={(grade) =>
              repositories.records.update(firstRecord, { media_grade: grade }).catch(showErrorToast)
            }
          />
        )}
      </ScrollScreen>
    </TabScreen>
  );
}
