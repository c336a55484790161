import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

const DISCOGS_URL = 'https://www.discogs.com';

/** The link that Discogs requires beside its data. */
export function DiscogsAttribution({ releaseId }: { releaseId?: number | null }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const url = releaseId ? `${DISCOGS_URL}/release/${releaseId}` : DISCOGS_URL;
  return (
    <Touchable
      role="link"
      hitSlop={SPACING.lg}
      onPress={() => browser.openUrl(url)}
      style={styles.link}
    >
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {t('common.discogsAttribution')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
  text: { textDecorationLine: 'underline' },
});
