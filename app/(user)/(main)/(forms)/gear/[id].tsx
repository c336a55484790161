import { useLocalSearchParams } from 'expo-router';

import { EditGearScreen } from '@/ui/gear/GearScreens';

export default function EditGearRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditGearScreen gearId={id} />;
}
