import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/ui/components/Chip';
import { TabScreen } from '@/ui/components/Screen';
import { ActionLog } from '@/ui/moderation/ActionLog';
import { DisputeQueue } from '@/ui/moderation/DisputeQueue';
import { PayoutQueue } from '@/ui/moderation/PayoutQueue';
import { PromptCalendar } from '@/ui/moderation/PromptCalendar';
import { useRefetchOnFocus } from '@/ui/moderation/queries';
import { ReportQueue } from '@/ui/moderation/ReportQueue';
import { RoomList } from '@/ui/moderation/RoomList';
import { SuspensionList } from '@/ui/moderation/SuspensionList';
import { GUTTER, SPACING } from '@/ui/tokens';

/** Each `List` fills the screen below the chips. `name` is a key of `moderation.sections`. */
const SECTIONS = [
  { name: 'reports', List: ReportQueue },
  { name: 'disputes', List: DisputeQueue },
  { name: 'payouts', List: PayoutQueue },
  { name: 'prompts', List: PromptCalendar },
  { name: 'rooms', List: RoomList },
  { name: 'suspensions', List: SuspensionList },
  { name: 'log', List: ActionLog },
] as const;

export function ModeratorScreen() {
  const { t } = useTranslation();
  const [selectedSection, setSelectedSection] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  useRefetchOnFocus();
  return (
    <TabScreen title={t('common.tabs.moderator')}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {SECTIONS.map((section) => (
          <Chip
            key={section.name}
            role="radio"
            label={t(`moderation.sections.${section.name}`)}
            isSelected={section === selectedSection}
            onPress={() => setSelectedSection(section)}
          />
        ))}
      </ScrollView>
      <selectedSection.List />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
