import Constants from 'expo-constants';
import { router, Stack } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/providers/UserProvider';
import { AboutLinks } from '@/ui/about/AboutLinks';
import { useConfirmedSignOut } from '@/ui/account/useConfirmedSignOut';
import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { DiscogsLinkCard } from '@/ui/import/DiscogsLinkCard';
import { ReminderSettings } from '@/ui/listening/ReminderSettings';
import { SuspensionNotice } from '@/ui/profile/SuspensionNotice';
import { ExportRow } from '@/ui/settings/ExportRow';
import { PrivacySettings } from '@/ui/settings/PrivacySettings';
import { useUnsentCount } from '@/ui/sync/useUnsentCount';

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useConfirmedSignOut();

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('account.settings.title') }} />
      <OfflineBanner />
      <SuspensionNotice />
      <ListCard>
        <ListRow
          leading={<Avatar handle={account.handle} url={account.avatar_url} size={48} />}
          title={t('account.profile.edit')}
          subtitle={`@${account.handle}`}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon={Bell}
          title={t('inbox.settings.title')}
          subtitle={t('inbox.settings.detail')}
          onPress={() => router.push('/settings/notifications')}
        />
      </ListCard>
      <Section title={t('profiles.privacy.title')}>
        <PrivacySettings />
      </Section>
      <Section title={t('account.settings.collection')}>
        <CollectionSettings />
      </Section>
      <Section title={t('account.settings.linkedAccount')}>
        <DiscogsLinkCard />
      </Section>
      <Section title={t('account.settings.listening')}>
        <ReminderSettings />
      </Section>
      <Section title={t('common.appName')}>
        <AboutLinks />
      </Section>
      <Section title={t('account.settings.account')}>
        <ListCard>
          <ListRow icon={Mail} title={t('account.email.label')} subtitle={account.email} />
          <ListRow
            icon={LogOut}
            title={t('account.signOut.action')}
            trailing={null}
            isDestructive
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            title={t('account.deletion.title')}
            isDestructive
            onPress={() => router.push('/settings/delete-account')}
          />
        </ListCard>
      </Section>
      <AppText variant="caption" color="textMuted" style={styles.version}>
        {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </ScrollScreen>
  );
}

function CollectionSettings() {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return (
    <ListCard>
      <ListRow
        icon={Download}
        title={t('account.settings.import')}
        subtitle={t('account.settings.importDetail')}
        onPress={() => router.push('/import')}
      />
      <ExportRow title={t('account.settings.export')} />
      <ListRow
        icon={count > 0 ? CloudUpload : CloudCheck}
        title={t('account.settings.unsent')}
        subtitle={
          count > 0
            ? t('account.settings.unsentCount', { count })
            : t('account.settings.unsentNone')
        }
        onPress={() => router.push('/sync')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
