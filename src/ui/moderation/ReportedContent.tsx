import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const PHOTO_SIZE = 180;

/** The target of a case as it was reported, with a link to it where it has a page. */
export function ReportedContent({ reportCase }: { reportCase: Schemas['ReportCase'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target_type, target_id, title, text, photos, is_hidden } = reportCase;
  const hasPage = target_type === 'listing' || (target_type === 'post' && !is_hidden);
  return (
    <Column gap="sm" style={styles.frame}>
      {!!title && <AppText variant="bodyStrong">{title}</AppText>}
      {!!text && <AppText selectable>{text}</AppText>}
      {photos.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.photos}>
          {photos.map((photo, index) => (
            <Image
              key={photo.id}
              source={photo.url}
              alt={t('moderation.queue.photoLabel', { number: index + 1 })}
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </ScrollView>
      )}
      {!title && !text && photos.length === 0 && (
        <AppText color="textMuted">{t('moderation.queue.noContent')}</AppText>
      )}
      {hasPage && (
        <Touchable
          role="link"
          hitSlop={SPACING.lg}
          onPress={() => router.push(`/${target_type}/${target_id}`)}
        >
          <AppText variant="detailStrong" color="accentText">
            {t(
              target_type === 'post' ? 'moderation.queue.openPost' : 'moderation.queue.openListing',
            )}
          </AppText>
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.background },
  photos: { gap: SPACING.sm },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
}));
