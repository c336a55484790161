import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account, Schemas } from '@/core/types';
import { formatDate } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Card, Separator } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export const PROFILE_AVATAR_SIZE = 68;

type RatedUser = Pick<Schemas['ProfileUser'], 'handle' | 'seller_rating' | 'rating_count'>;

interface ProfileHeaderProps {
  user: Pick<Account, 'handle' | 'avatar_url' | 'bio' | 'genres' | 'created_at'>;
  rating?: RatedUser;
  /** Whether `user` follows the signed-in user. */
  isFollower?: boolean;
  /** Undefined until it is known. */
  streakDays?: number;
}

/** The top of any collector's profile. `children` are its statistics and actions. */
export function ProfileHeader({
  user,
  rating,
  isFollower,
  streakDays,
  children,
}: PropsWithChildren<ProfileHeaderProps>) {
  const { t } = useTranslation();
  const date = formatDate(new Date(user.created_at), { month: 'short', year: 'numeric' });
  return (
    <Card>
      <Row gap="md">
        <Avatar handle={user.handle} url={user.avatar_url} size={PROFILE_AVATAR_SIZE} />
        <Column isFlexible>
          <AppText role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            @{user.handle}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {t('profiles.joined', { date })}
          </AppText>
          {isFollower && (
            <AppText variant="detailStrong">{t('profiles.follow.followsYou')}</AppText>
          )}
          {rating && <RatingLink user={rating} />}
        </Column>
      </Row>
      {!!user.bio && <AppText>{user.bio}</AppText>}
      <Row gap="xs" isWrapping>
        {streakDays !== undefined && (
          <Tag
            label={t('profiles.streak', { count: streakDays })}
            leading={<StreakFlame size={14} isActive={streakDays > 0} />}
          />
        )}
        {user.genres.map((genre) => (
          <Tag key={genre} label={genre} />
        ))}
      </Row>
      <Separator />
      {children}
    </Card>
  );
}

/** Renders nothing for a collector who has not been rated. */
function RatingLink({ user }: { user: RatedUser }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!user.seller_rating) return null;
  return (
    <Touchable
      role="link"
      hitSlop={SPACING.lg}
      onPress={() => router.push(`/ratings/${user.handle}`)}
      style={styles.ratingLink}
    >
      <Icon icon={Star} size={14} fill="text" />
      <AppText variant="detail" color="accentText" style={styles.rating}>
        {t('profiles.rating', { rating: user.seller_rating.toFixed(1), count: user.rating_count })}
      </AppText>
    </Touchable>
  );
}

function Tag({ label, leading }: { label: string; leading?: ReactNode }) {
  return (
    <Row gap="xs" style={useStyles().tag}>
      {leading}
      <AppText variant="tag">{label}</AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ratingLink: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rating: { flexShrink: 1 },
  tag: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
