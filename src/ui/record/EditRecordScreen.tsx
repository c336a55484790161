import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { RecordForm } from '@/ui/record/RecordForm';
import { RecordGuard } from '@/ui/record/RecordGuard';
import { RecordSummary } from '@/ui/record/RecordSummary';

export function EditRecordScreen({ recordId }: { recordId: string }) {
  return (
    <RecordGuard recordId={recordId}>{(record) => <EditRecordForm record={record} />}</RecordGuard>
  );
}

function EditRecordForm({ record }: { record: CollectionRecord }) {
  const { t } = useTranslation();
  const { records } = useRepositories();
  const [initialRecord] = useState(record);
  return (
    <>
      <Stack.Screen options={{ title: t('record.edit') }} />
      <RecordForm
        initialFields={initialRecord}
        marketState={record.market_state}
        summary={<RecordSummary record={record} />}
        submitLabel={t('common.save')}
        onSubmit={(fields) => records.update(initialRecord, fields)}
      />
    </>
  );
}
