import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '@/providers/ServicesProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Column, Row } from '@/ui/components/Layout';
import { FixedScheme } from '@/ui/theme';
import { showErrorToast } from '@/ui/toast';
import { DARK_COLORS, RADIUS, SPACING } from '@/ui/tokens';

const CAMERA_HEIGHT_RATIO = 0.25;
/** With large text the notice scrolls, so that the field and the result below it stay in view. */
const MAX_NOTICE_HEIGHT_RATIO = 0.33;
const CORNERS_PATH =
  'M2 24V10a8 8 0 0 1 8-8h14M176 2h14a8 8 0 0 1 8 8v14M198 76v14a8 8 0 0 1-8 8h-14M24 98H10a8 8 0 0 1-8-8V76';

/** Asks for the camera permission when it mounts. The camera runs only while the screen is focused. */
export function Viewfinder({ hint, onScan }: { hint: string; onScan: (text: string) => void }) {
  const { t } = useTranslation();
  const { barcodeScanner } = useServices();
  const windowHeight = useWindowDimensions().height;
  const isFocused = useIsFocused();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const requestPermission = useCallback(() => {
    barcodeScanner.requestPermission().then(setIsPermitted, () => setIsPermitted(false));
  }, [barcodeScanner]);
  useEffect(requestPermission, [requestPermission]);

  if (isPermitted === false) {
    return (
      <ScrollView style={{ maxHeight: windowHeight * MAX_NOTICE_HEIGHT_RATIO }}>
        <PermissionDenied onRetry={requestPermission} />
      </ScrollView>
    );
  }
  return (
    <FixedScheme scheme="dark">
      <View style={[styles.frame, { height: windowHeight * CAMERA_HEIGHT_RATIO }]}>
        {isPermitted && isFocused && (
          <barcodeScanner.Preview onScan={onScan} isTorchOn={isTorchOn} />
        )}
        <View aria-hidden style={styles.target}>
          <Svg width="100%" height="100%" viewBox="0 0 200 100" fill="none">
            <Path
              d={CORNERS_PATH}
              stroke={DARK_COLORS.text}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Path
              d="M22 50h156"
              stroke={DARK_COLORS.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Row style={styles.bar}>
          <AppText variant="detail" numberOfLines={2} style={styles.flexibleText}>
            {hint}
          </AppText>
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            variant={isTorchOn ? 'primary' : 'plain'}
            accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </View>
    </FixedScheme>
  );
}

function PermissionDenied({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  return (
    <Card>
      <Row gap="md">
        <Icon icon={CameraOff} size={26} />
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            {t('scan.denied.title')}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {t('scan.denied.message')}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping>
        <Button
          label={t('common.openSettings')}
          isCompact
          onPress={() => browser.openSettings().catch(showErrorToast)}
        />
        <Button label={t('common.tryAgain')} variant="secondary" isCompact onPress={onRetry} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: DARK_COLORS.surface },
  target: { flex: 1, padding: SPACING.lg },
  bar: { paddingLeft: SPACING.lg, backgroundColor: `${DARK_COLORS.background}B3` },
  flexibleText: { flex: 1 },
});
