import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

export interface TimelineStep {
  key: string;
  title: string;
  detail?: string;
  status: 'done' | 'current' | 'upcoming' | 'failed';
}

const MARKER_SIZE = 22;

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <Card role="list" style={useStyles().card}>
      {steps.map((step, index) => (
        <TimelineRow key={step.key} step={step} nextStep={steps[index + 1]} />
      ))}
    </Card>
  );
}

function TimelineRow({ step, nextStep }: { step: TimelineStep; nextStep?: TimelineStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, detail, status } = step;
  const label = [t(`orders.timeline.statuses.${status}`), title, detail].filter(Boolean).join(', ');
  return (
    <View accessible role="listitem" aria-label={label} style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, styles[status]]}>
          {status === 'done' && <Icon icon={Check} size={14} color="surface" />}
          {status === 'failed' && <Icon icon={X} size={14} color="surface" />}
        </View>
        {nextStep && <View style={[styles.line, nextStep.status !== 'upcoming' && styles.done]} />}
      </View>
      <Column isFlexible style={nextStep && styles.spaced}>
        <AppText variant="bodyStrong" color={status === 'upcoming' ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {!!detail && (
          <AppText selectable variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
  done: { backgroundColor: colors.text },
  current: { backgroundColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.borderStrong },
  failed: { backgroundColor: colors.danger },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: SPACING.md },
}));
