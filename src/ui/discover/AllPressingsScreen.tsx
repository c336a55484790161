import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { Row } from '@/ui/components/Layout';
import { NoPressings } from '@/ui/discover/NoSuggestions';
import { PressingTile } from '@/ui/discover/PressingTile';
import { SuggestionsScreen } from '@/ui/discover/SuggestionsScreen';
import { GUTTER, SPACING } from '@/ui/tokens';

export function AllPressingsScreen() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const size = Math.floor((width - 2 * GUTTER - SPACING.md) / 2);
  return (
    <SuggestionsScreen title={t('discover.pressings.title')}>
      {({ pressings }) =>
        pressings.length === 0 ? (
          <NoPressings />
        ) : (
          <>
            <Row gap="md" isWrapping style={styles.grid}>
              {pressings.map((pressing) => (
                <PressingTile key={pressing.release.release_id} suggestion={pressing} size={size} />
              ))}
            </Row>
            <DiscogsAttribution />
          </>
        )
      }
    </SuggestionsScreen>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start', rowGap: SPACING.lg } });
