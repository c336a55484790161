import { Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { ScrollScreen } from '@/ui/components/Screen';

const TOPICS = [
  { name: 'private', icon: Lock },
  { name: 'public', icon: Users },
  { name: 'market', icon: Handshake },
  { name: 'moderators', icon: ShieldCheck },
  { name: 'discogs', icon: Disc3 },
  { name: 'phone', icon: Smartphone },
  { name: 'deletion', icon: LogOut },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('about.privacy.title') }} />
      <AppText role="heading" variant="title">
        {t('about.privacy.heading')}
      </AppText>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <Icon icon={icon} color="accentText" />
            <AppText role="heading" variant="bodyStrong">
              {t(`about.privacy.topics.${name}.title`)}
            </AppText>
          </Row>
          <AppText color="textMuted">{t(`about.privacy.topics.${name}.text`)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}
