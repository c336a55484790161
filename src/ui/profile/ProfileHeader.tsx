import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Genre } from '@/core/types';
import { formatDate, formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Card, Separator } from '@/ui/components/Card';
import { Column, Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MAX_HEADING_HANDLE_LENGTH = 15;

interface ProfileStatistic {
  label: string;
  /** Null while it is not known. */
  count: number | null;
}

interface ProfileHeaderProps {
  handle: string | null;
  avatarUrl: string | null;
  bio: string;
  genres: readonly Genre[];
  joinedAt: Date;
  statistics: readonly ProfileStatistic[];
}

/** The top of any collector's profile. `children` are its actions. */
export function ProfileHeader({
  handle,
  avatarUrl,
  bio,
  genres,
  joinedAt,
  statistics,
  children,
}: PropsWithChildren<ProfileHeaderProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLongHandle = (handle ?? '').length > MAX_HEADING_HANDLE_LENGTH;
  const date = formatDate(joinedAt, { month: 'long', year: 'numeric' });
  return (
    <Card>
      <Row gap="md">
        <Avatar handle={handle} url={avatarUrl} size={68} />
        <Column isFlexible>
          <AppText role="heading" variant={isLongHandle ? 'bodyStrong' : 'heading'}>
            @{handle}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {t('account.profile.joined', { date })}
          </AppText>
        </Column>
      </Row>
      {!!bio && <AppText>{bio}</AppText>}
      <Row gap="xs" isWrapping>
        {genres.map((genre) => (
          <View key={genre} style={styles.genre}>
            <AppText variant="tag">{genre}</AppText>
          </View>
        ))}
      </Row>
      <Separator />
      <Row isWrapping>
        {statistics.map(({ label, count }) => {
          const countText = count === null ? '—' : formatNumber(count);
          return (
            <View
              key={label}
              accessible
              aria-label={`${countText} ${label}`}
              style={styles.statistic}
            >
              <AppText variant="title">{countText}</AppText>
              <AppText variant="detail" color="textMuted">
                {label}
              </AppText>
            </View>
          );
        })}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  genre: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  statistic: { flexGrow: 1, minWidth: '28%' },
}));
