import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { isUnfinished } from '@/ui/import/importJob';
import { ImportStatusLine } from '@/ui/import/ImportStatusLine';
import { useImportJob } from '@/ui/import/queries';
import { SPACING } from '@/ui/tokens';

/** Leads to a running or paused import. While it is mounted, each imported page is synced. */
export function ImportStatusBanner() {
  const { data: job } = useImportJob();
  if (!job || !isUnfinished(job)) return null;
  return (
    <Touchable onPress={() => router.push('/import')}>
      <Card style={styles.card}>
        <Column isFlexible>
          <ImportStatusLine job={job} />
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
});
