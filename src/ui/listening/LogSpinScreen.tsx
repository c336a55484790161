import { Stack } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpinDay } from '@/repositories/spins';
import { EmptyCollection } from '@/ui/components/EmptyCollection';
import { Icon } from '@/ui/components/Icon';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { RecordPicker } from '@/ui/listening/RecordPicker';
import { useLogSpin } from '@/ui/listening/useLogSpin';
import { goBack } from '@/ui/navigation/goBack';

const SPIN_DAYS: readonly SpinDay[] = ['today', 'yesterday'];

/** Choosing a record logs a spin of it and goes back. */
export function LogSpinScreen({ initialDay }: { initialDay: SpinDay }) {
  const { t } = useTranslation();
  const logSpin = useLogSpin();
  const [day, setDay] = useState(initialDay);
  return (
    <>
      <Stack.Screen options={{ title: t('listening.picker.title') }} />
      <RecordPicker
        header={
          <SegmentedControl
            options={SPIN_DAYS.map((value) => ({ value, label: t(`listening.${value}`) }))}
            value={day}
            onChange={setDay}
          />
        }
        trailing={<Icon icon={CirclePlus} size={24} color="textMuted" />}
        noRecordsState={<EmptyCollection purpose="listening" />}
        onPick={(record) => {
          // Going back comes first, because the spin may open a milestone.
          goBack();
          void logSpin(record, day);
        }}
      />
    </>
  );
}
