import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/hooks/useCollection';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { FirstSyncGate } from '@/ui/components/FirstSyncGate';
import { ScrollScreen } from '@/ui/components/Screen';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { GearForm } from '@/ui/gear/GearForm';
import { GearPicture } from '@/ui/gear/GearPicture';
import { goBack } from '@/ui/navigation/goBack';

export function NewGearScreen() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('gear.add') }} />
      <GearForm />
    </>
  );
}

function MissingGear() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <FirstSyncGate skeleton={<ListSkeleton rowCount={3} />}>
        <EmptyState
          title={t('gear.missing.title')}
          message={t('gear.missing.message')}
          illustration={<GearPicture type="turntable" size={88} />}
        >
          <Button label={t('common.back')} variant="secondary" onPress={goBack} />
        </EmptyState>
      </FirstSyncGate>
    </ScrollScreen>
  );
}

export function EditGearScreen({ gearId }: { gearId: string }) {
  const { t } = useTranslation();
  const currentGear = useCollection(({ gear }) => gear.get(gearId));
  // Saving compares with the gear as first loaded, so it keeps edits that sync in meanwhile.
  const [initialGear, setInitialGear] = useState(currentGear);
  if (currentGear && !initialGear) setInitialGear(currentGear);
  return (
    <>
      <Stack.Screen options={{ title: t('gear.editTitle') }} />
      {initialGear ? <GearForm gear={initialGear} /> : <MissingGear />}
    </>
  );
}
