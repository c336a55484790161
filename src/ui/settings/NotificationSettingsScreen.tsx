import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { OfflineBanner } from '@/ui/components/Banner';
import { ListCard } from '@/ui/components/Card';
import { SwitchRow } from '@/ui/components/ListRow';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { ListSkeleton } from '@/ui/components/Skeleton';
import { useNotificationSettings, useUpdateNotificationSettings } from '@/ui/inbox/queries';

type SettingName = keyof Schemas['NotificationSettings'];

const GROUPS = [
  { title: 'community', names: ['follows', 'likes', 'comments'] },
  { title: 'market', names: ['orders', 'trades', 'market_email'] },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t('inbox.settings.title') }} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {(settings) => (
          <>
            {GROUPS.map(({ title, names }) => (
              <Section key={title} title={t(`inbox.settings.${title}`)}>
                <ListCard>
                  {names.map((name) => (
                    <SettingRow key={name} name={name} isOn={settings[name]} />
                  ))}
                </ListCard>
              </Section>
            ))}
            <AppText variant="detail" color="textMuted">
              {t('inbox.settings.note')}
            </AppText>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function SettingRow({ name, isOn }: { name: SettingName; isOn: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useUpdateNotificationSettings();
  const pendingValue = update.isPending ? update.variables[name] : undefined;
  return (
    <SwitchRow
      title={t(`inbox.settings.names.${name}`)}
      subtitle={t(`inbox.settings.details.${name}`)}
      isOn={pendingValue ?? isOn}
      isDisabled={!isOnline}
      onChange={(value) => update.mutate({ [name]: value })}
    />
  );
}
