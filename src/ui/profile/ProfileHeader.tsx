import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account, Schemas } from '@/core/types';
import { formatDate, formatNumber, joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Card, Separator } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MAX_HEADING_HANDLE_LENGTH = 15;

export interface ProfileStatistic {
  label: string;
  /** Null while it is not known. */
  count: number | null;
  onPress?: () => void;
}

interface ProfileHeaderProps {
  user: Pick<Account, 'handle' | 'avatar_url' | 'bio' | 'genres' | 'created_at'>;
  rating?: Pick<Schemas['ProfileUser'], 'seller_rating' | 'rating_count'>;
  /** Whether `user` follows the signed-in user. */
  isFollower?: boolean;
  statistics: readonly ProfileStatistic[];
}

/** The top of any collector's profile. `children` are its actions. */
export function ProfileHeader({
  user,
  rating,
  isFollower,
  statistics,
  children,
}: PropsWithChildren<ProfileHeaderProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLongHandle = (user.handle ?? '').length > MAX_HEADING_HANDLE_LENGTH;
  const date = formatDate(new Date(user.created_at), { month: 'short', year: 'numeric' });
  return (
    <Card>
      <Row gap="md">
        <Avatar handle={user.handle} url={user.avatar_url} size={68} />
        <Column isFlexible>
          <AppText role="heading" variant={isLongHandle ? 'bodyStrong' : 'heading'}>
            @{user.handle}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails([
              t('account.profile.joined', { date }),
              isFollower && t('profiles.follow.followsYou'),
            ])}
          </AppText>
          {!!rating?.seller_rating && (
            <Touchable
              role="link"
              hitSlop={SPACING.lg}
              onPress={() => router.push(`/ratings/${user.handle}`)}
              style={styles.ratingLink}
            >
              <Icon icon={Star} size={14} fill="text" />
              <AppText variant="detail" color="accentText" style={styles.rating}>
                {t('profiles.rating', {
                  rating: rating.seller_rating.toFixed(1),
                  count: rating.rating_count,
                })}
              </AppText>
            </Touchable>
          )}
        </Column>
      </Row>
      {!!user.bio && <AppText>{user.bio}</AppText>}
      <Row gap="xs" isWrapping>
        {user.genres.map((genre) => (
          <View key={genre} style={styles.genre}>
            <AppText variant="tag">{genre}</AppText>
          </View>
        ))}
      </Row>
      <Separator />
      <Row isWrapping>
        {statistics.map((statistic) => (
          <Statistic key={statistic.label} {...statistic} />
        ))}
      </Row>
      {children}
    </Card>
  );
}

function Statistic({ label, count, onPress }: ProfileStatistic) {
  const styles = useStyles();
  const countText = count === null ? '—' : formatNumber(count);
  const props = {
    'aria-label': `${countText} ${label}`,
    style: styles.statistic,
    children: (
      <>
        <AppText variant="title">{countText}</AppText>
        <AppText variant="detail" color={onPress ? 'accentText' : 'textMuted'}>
          {label}
        </AppText>
      </>
    ),
  };
  return onPress ? <Touchable {...props} onPress={onPress} /> : <View accessible {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  ratingLink: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rating: { flexShrink: 1 },
  genre: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  statistic: { minWidth: '30%' },
}));
