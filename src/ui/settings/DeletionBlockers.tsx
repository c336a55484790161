import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Package from 'lucide-react-native/icons/package';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import type { IconComponent } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

const ICONS: Record<Schemas['DeletionBlocker']['kind'], IconComponent> = {
  open_order: Package,
  accepted_trade: ArrowLeftRight,
  due_payout: Wallet,
  pending_refund: Undo2,
};

/** Lists what has to close before the account can be deleted. A row opens its order or trade. */
export function DeletionBlockers({ blockers }: { blockers: Schemas['DeletionBlocker'][] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('account.deletion.blockedTitle')}>
      <AppText variant="detail" color="textMuted">
        {t('account.deletion.blockedMessage', { count: blockers.length })}
      </AppText>
      <ListCard>
        {blockers.map(({ kind, title, subject_kind: subjectKind, subject_id: subjectId }) => (
          <ListRow
            key={`${kind}/${subjectId}`}
            icon={ICONS[kind]}
            title={title}
            subtitle={t(`account.deletion.blockers.${kind}`)}
            onPress={() => router.push(`/${subjectKind}/${subjectId}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
