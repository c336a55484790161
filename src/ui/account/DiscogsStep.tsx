import Clock from 'lucide-react-native/icons/clock';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/UserProvider';
import { StepHeading } from '@/ui/account/StepHeading';
import { OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen } from '@/ui/components/Screen';
import { DiscogsLinkCard } from '@/ui/import/DiscogsLinkCard';

const BENEFITS = [
  { name: 'pressings', icon: Disc3 },
  { name: 'values', icon: Tag },
  { name: 'background', icon: Clock },
] as const;

export function DiscogsStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { catalog_available: isAvailable, catalog_linked: isLinked } = useAccount();
  const canLink = isAvailable && !isLinked;
  const textKey = isAvailable ? 'discogs' : 'discogsUnavailable';

  return (
    <ScrollScreen
      footer={
        <Button
          label={t(canLink ? 'account.setup.skip' : 'account.continue')}
          variant={canLink ? 'secondary' : 'primary'}
          onPress={onDone}
        />
      }
    >
      <StepHeading
        title={t(`account.setup.${textKey}Title`)}
        message={t(`account.setup.${textKey}Message`)}
      />
      <OfflineBanner />
      <DiscogsLinkCard startsImport />
      {isAvailable && (
        <ListCard>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.setup.${name}Title`)}
              subtitle={t(`account.setup.${name}Message`)}
            />
          ))}
        </ListCard>
      )}
    </ScrollScreen>
  );
}
