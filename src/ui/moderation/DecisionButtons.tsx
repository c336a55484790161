import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { Row } from '@/ui/components/Layout';
import { playHaptic } from '@/ui/haptics';
import { describeDecision, getDecisionErrorText, getDecisions } from '@/ui/moderation/decisions';
import { useDecideCase } from '@/ui/moderation/queries';
import { showToast } from '@/ui/toast';

const BUTTON_VARIANTS = {
  dismiss: 'secondary',
  remove: 'primary',
  suspend: 'destructive',
} as const;

export function DecisionButtons({ reportCase }: { reportCase: Schemas['ReportCase'] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useDecideCase(reportCase.id);

  async function decideCase(decision: Schemas['ReportDecision']): Promise<void> {
    const isConfirmed = await confirm({
      ...describeDecision(reportCase, decision),
      confirmLabel: t(`moderation.decisions.${decision}.label`),
      isDestructive: decision !== 'dismiss',
    });
    if (!isConfirmed) return;
    try {
      await mutation.mutateAsync(decision);
      playHaptic('success');
      const { handle } = reportCase.author;
      showToast({ message: t(`moderation.decisions.${decision}.done`, { handle }) });
    } catch (error) {
      playHaptic('error');
      showToast({ message: getDecisionErrorText(error) });
    }
  }

  return (
    <Row isWrapping>
      {getDecisions(reportCase).map((decision) => (
        <Button
          key={decision}
          label={t(`moderation.decisions.${decision}.label`)}
          variant={BUTTON_VARIANTS[decision]}
          isCompact
          isDisabled={!isOnline || mutation.isPending}
          isBusy={mutation.isPending && mutation.variables === decision}
          onPress={() => decideCase(decision)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
