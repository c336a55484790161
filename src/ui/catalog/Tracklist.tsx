import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { Row } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { SPACING } from '@/ui/tokens';

/** A titled section. Renders nothing without tracks. */
export function Tracklist({ tracks }: { tracks: readonly Schemas['Track'][] }) {
  const { t } = useTranslation();
  if (tracks.length === 0) return null;
  return (
    <Section title={t('catalog.tracklist')}>
      <ListCard>
        {tracks.map((track, index) => (
          <Row key={index} accessible gap="md" style={styles.row}>
            {!track.is_heading && (
              <AppText variant="detailStrong" color="textMuted" style={styles.position}>
                {track.position}
              </AppText>
            )}
            <AppText variant={track.is_heading ? 'bodyStrong' : 'body'} style={styles.title}>
              {track.title}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {track.duration}
            </AppText>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', paddingVertical: SPACING.sm + 2 },
  position: { minWidth: SPACING.xl, maxWidth: '30%' },
  title: { flex: 1 },
});
