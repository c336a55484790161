import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { Touchable } from '@/ui/components/Touchable';
import { formatReason } from '@/ui/discover/formatReason';
import { useOpenRelease } from '@/ui/discover/useOpenRelease';
import { SPACING } from '@/ui/tokens';

interface PressingTileProps {
  suggestion: Schemas['PressingSuggestion'];
  size: number;
}

export function PressingTile({ suggestion, size }: PressingTileProps) {
  const { t } = useTranslation();
  const openRelease = useOpenRelease();
  const { title, artist } = suggestion.release;
  const reason = formatReason(suggestion.reason);
  return (
    <Touchable
      role="link"
      aria-label={t('discover.pressings.label', { title, artist, reason })}
      onPress={() => openRelease(suggestion.release)}
      style={{ width: size }}
    >
      <Cover source={suggestion.release} size={size} />
      <AppText variant="detailStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {suggestion.reason.code !== 'owned_artist' && (
        <AppText variant="caption" numberOfLines={1}>
          {artist}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" numberOfLines={2}>
        {reason}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });
