import Constants from 'expo-constants';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import licenses from '@/ui/about/licenses.json';
import { AppText } from '@/ui/components/AppText';
import { Card, ListCard } from '@/ui/components/Card';
import { DiscogsAttribution } from '@/ui/components/DiscogsAttribution';
import { ListRow } from '@/ui/components/ListRow';
import { Logo } from '@/ui/components/Logo';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('about.title') }} />
      <Card>
        <Logo size={44} />
        <AppText>{t('about.tagline')}</AppText>
        <AppText variant="detail" color="textMuted" selectable>
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </Card>
      <Section title={t('about.discogs.title')}>
        <Card>
          <AppText>{t('about.discogs.sources')}</AppText>
          <AppText variant="detail" color="textMuted">
            {t('about.discogs.notice')}
          </AppText>
          <DiscogsAttribution />
        </Card>
      </Section>
      <Section title={t('about.licenses.title')}>
        <AppText color="textMuted">{t('about.licenses.message')}</AppText>
        <ListCard>
          {licenses.map(({ name, license, copyright }) => (
            <ListRow key={name} title={name} subtitle={joinDetails([license, copyright])} />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}
