import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { AppText } from '@/ui/components/AppText';
import { IconButton } from '@/ui/components/IconButton';
import { Row } from '@/ui/components/Layout';
import { WindowOverlay } from '@/ui/components/WindowOverlay';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, SPACING } from '@/ui/tokens';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A bottom sheet as tall as its content, which is rendered outside the screen's own providers. */
export function Sheet({ title, isOpen, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modal.current?.present();
    } else if (isPresented.current) {
      modal.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);
  useBackButton(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={top + SPACING.lg}
      containerComponent={WindowOverlay}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => {
        if (!isPresented.current) return;
        isPresented.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
      >
        <Row style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { width: 36, backgroundColor: colors.borderStrong },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  header: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
  title: { flex: 1, minWidth: 0 },
}));
