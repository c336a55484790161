import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDiscColor, BLACK_VINYL } from '@/core/discColor';
import { getOwnership } from '@/core/ownership';
import { useOwnedRecords } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import type { ReleaseSummary } from '@/ui/catalog/releaseFields';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { Disc } from '@/ui/components/Disc';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { type ColorName, SPACING } from '@/ui/tokens';

interface ReleaseRowProps {
  release: ReleaseSummary;
  /** The release of the record being matched, which cannot be chosen again. */
  currentReleaseId?: number | null;
  onPress: () => void;
}

const COVER_SIZE = 64;

/** A catalog result, with everything that tells it apart from the album's other pressings. */
export function ReleaseRow({ release, currentReleaseId, onPress }: ReleaseRowProps) {
  const { t } = useTranslation();
  const { copies, otherPressings } = getOwnership(useOwnedRecords(), release);
  const isCurrentMatch = release.release_id === currentReleaseId;
  const ownsOtherPressing = otherPressings.some((record) => record.release_id !== currentReleaseId);
  const detailLines = [
    joinDetails([release.label, release.catno]),
    joinDetails([release.year, release.country, release.format]),
  ];

  const row = (
    <Row gap="md" style={styles.row}>
      <Column style={styles.cover}>
        <Cover source={release} size={COVER_SIZE} />
      </Column>
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {release.title}
        </AppText>
        <AppText variant="detail" numberOfLines={1} style={styles.artist}>
          {release.artist}
        </AppText>
        {detailLines.filter(Boolean).map((line) => (
          <AppText key={line} variant="detail" color="textMuted" numberOfLines={3}>
            {line}
          </AppText>
        ))}
        {!!release.variant && (
          <Row gap="xs">
            {getDiscColor(release.variant) !== BLACK_VINYL && (
              <Disc size={15} variant={release.variant} />
            )}
            <AppText variant="detailStrong" numberOfLines={3} style={styles.wrappingText}>
              {release.variant}
            </AppText>
          </Row>
        )}
        {copies.length > 0 && (
          <OwnershipNote
            icon={CircleCheck}
            color="success"
            text={
              isCurrentMatch
                ? t('catalog.match.current')
                : t('catalog.owned', { count: copies.length })
            }
          />
        )}
        {copies.length === 0 && ownsOtherPressing && (
          <OwnershipNote icon={Layers} color="textMuted" text={t('catalog.otherPressingOwned')} />
        )}
      </Column>
    </Row>
  );
  return isCurrentMatch ? row : <Touchable onPress={() => onPress()}>{row}</Touchable>;
}

function OwnershipNote(props: { icon: IconComponent; color: ColorName; text: string }) {
  return (
    <Row gap="xs" style={styles.note}>
      <Icon icon={props.icon} size={15} color={props.color} />
      <AppText variant="tag" color={props.color} style={styles.wrappingText}>
        {props.text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  cover: { alignSelf: 'flex-start' },
  artist: { marginBottom: 2 },
  note: { marginTop: SPACING.xs },
  wrappingText: { flexShrink: 1 },
});
