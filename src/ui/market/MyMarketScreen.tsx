import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/format';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { EarningsList } from '@/ui/deals/EarningsList';
import { OwnListingList } from '@/ui/market/OwnListingList';
import { useActionCounts } from '@/ui/market/useActionCounts';
import { OrderList } from '@/ui/orders/OrderList';
import { GUTTER, SPACING } from '@/ui/tokens';
import { TradeList } from '@/ui/trades/TradeList';

const SECTIONS = ['listings', 'orders', 'trades', 'earnings'] as const;
type Section = (typeof SECTIONS)[number];

const LISTS = {
  listings: OwnListingList,
  orders: OrderList,
  trades: TradeList,
  earnings: EarningsList,
};

/** Without `requestedSection`, it opens on the first section that waits for the user. */
export function MyMarketScreen({ requestedSection }: { requestedSection?: string }) {
  const { t } = useTranslation();
  const actionCounts: Partial<Record<Section, number>> = useActionCounts();
  const [selectedSection, setSelectedSection] = useState(
    SECTIONS.find((name) => name === requestedSection),
  );
  const firstActionableSection = SECTIONS.find((name) => actionCounts[name]);
  // The section stays in view after its last action is done.
  if (!selectedSection && firstActionableSection) setSelectedSection(firstActionableSection);
  const section = selectedSection ?? 'listings';
  const List = LISTS[section];
  return (
    <>
      <Stack.Screen options={{ title: t('market.mine.title') }} />
      <View style={styles.sections}>
        <SegmentedControl
          options={SECTIONS.map((name) => ({
            value: name,
            label: joinDetails([t(`market.mine.sections.${name}`), actionCounts[name]]),
          }))}
          value={section}
          onChange={setSelectedSection}
        />
      </View>
      <List />
    </>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
});
