import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';

interface StatisticProps {
  label: string;
  count: number | undefined;
  path?: Href;
}

function Statistic({ label, count, path }: StatisticProps) {
  const countText = count === undefined ? '—' : formatNumber(count);
  const props = {
    'aria-label': `${countText} ${label}`,
    style: styles.statistic,
    children: (
      <>
        <AppText variant="title">{countText}</AppText>
        <AppText variant="detail" color={path ? 'accentText' : 'textMuted'}>
          {label}
        </AppText>
      </>
    ),
  };
  return path ? (
    <Touchable {...props} onPress={() => router.push(path)} />
  ) : (
    <View accessible {...props} />
  );
}

interface ProfileStatisticsProps {
  handle: string;
  /** Null for a private collection. Like the other counts, undefined until it has loaded. */
  recordCount: number | null | undefined;
  followerCount: number | undefined;
  followingCount: number | undefined;
}

export function ProfileStatistics({
  handle,
  recordCount,
  followerCount,
  followingCount,
}: ProfileStatisticsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md" isWrapping>
      {recordCount !== null && (
        <Statistic
          count={recordCount}
          label={t('profiles.statistics.records', { count: recordCount ?? 0 })}
        />
      )}
      <Statistic
        count={followerCount}
        label={t('profiles.statistics.followers', { count: followerCount ?? 0 })}
        path={`/user/${handle}/followers`}
      />
      <Statistic
        count={followingCount}
        label={t('profiles.statistics.following')}
        path={`/user/${handle}/following`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, minWidth: '28%' } });
