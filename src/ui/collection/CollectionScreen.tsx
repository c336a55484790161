import { useState } from 'react';

import { CollectionOverview, type CollectionTab } from '@/ui/collection/CollectionOverview';
import { GearTab } from '@/ui/collection/GearTab';
import { RecordsTab } from '@/ui/collection/RecordsTab';

export function CollectionScreen() {
  const [tab, setTab] = useState<CollectionTab>('records');
  const overview = <CollectionOverview tab={tab} onTabChange={setTab} />;
  return tab === 'records' ? <RecordsTab overview={overview} /> : <GearTab overview={overview} />;
}
