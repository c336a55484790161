import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { usePreference } from '@/hooks/usePreference';
import { useAccount } from '@/providers/UserProvider';
import { DiscogsStep } from '@/ui/account/DiscogsStep';
import { FinishStep } from '@/ui/account/FinishStep';
import { GenresStep } from '@/ui/account/GenresStep';
import { HandleStep } from '@/ui/account/HandleStep';
import { getSetupStepIndex, SETUP_STEPS } from '@/ui/account/setupSteps';
import { useConfirmedSignOut } from '@/ui/account/useConfirmedSignOut';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

export function SetupScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const signOut = useConfirmedSignOut();
  const [storedIndex, setStoredIndex] = usePreference<number | null>('setupStepIndex', null);
  const stepIndex = getSetupStepIndex(useAccount(), storedIndex);
  const step = SETUP_STEPS[stepIndex];
  const hasPreviousStep = stepIndex > 0;
  const showPreviousStep = () => setStoredIndex(stepIndex - 1);
  const showNextStep = () => setStoredIndex(stepIndex + 1);
  useBackButton(hasPreviousStep, showPreviousStep);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Row gap="xs" style={[styles.header, !hasPreviousStep && styles.firstHeader]}>
        {hasPreviousStep && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('common.back')}
            onPress={showPreviousStep}
          />
        )}
        <AppText
          aria-live="polite"
          variant="detailStrong"
          color="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.stepLabel}
        >
          {t('account.setup.progress', {
            stepNumber: stepIndex + 1,
            stepCount: SETUP_STEPS.length,
          })}
        </AppText>
        <Button label={t('account.signOut.action')} variant="plain" isCompact onPress={signOut} />
      </Row>
      <Row aria-hidden gap="xs" style={styles.progress}>
        {SETUP_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      {step === 'handle' && <HandleStep onDone={showNextStep} />}
      {step === 'genres' && <GenresStep onDone={showNextStep} />}
      {step === 'discogs' && <DiscogsStep onDone={showNextStep} />}
      {step === 'finish' && <FinishStep />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: TOUCH_TARGET + SPACING.sm, paddingRight: SPACING.xs },
  firstHeader: { paddingLeft: GUTTER },
  stepLabel: { flex: 1 },
  progress: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
