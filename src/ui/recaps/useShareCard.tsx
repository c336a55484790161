import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { playHaptic } from '@/ui/haptics';
import { AddPendingImageContext } from '@/ui/recaps/useCardImage';
import { showToast } from '@/ui/toast';

const EXPORT_SIZE_PX = { width: 1080, height: 1920 };
/** An image reports that it has loaded before the frame that draws it. */
const DRAW_DELAY_MS = 150;

interface ShareCard {
  /** `renderCard` returns a ShareCardFrame of the given width. A failure shows a toast. */
  shareCard: (renderCard: (width: number) => ReactNode) => void;
  isSharing: boolean;
  /** The off-screen copy of the card. The caller must render it, outside any scroll view. */
  exportView: ReactNode;
}

/**
 * Shares a card as a PNG of EXPORT_SIZE_PX. Android scales a bitmap of the captured view's own size,
 * so the card is laid out a second time at exactly that many pixels.
 */
export function useShareCard(): ShareCard {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const [card, setCard] = useState<ReactNode>(null);

  const shareView = useCallback(
    (view: View) =>
      shareSheet
        .shareView(view, EXPORT_SIZE_PX)
        .catch(() => {
          playHaptic('error');
          showToast({ message: t('recaps.shareFailed') });
        })
        .finally(() => setCard(null)),
    [shareSheet, t],
  );

  return {
    shareCard: (renderCard) => setCard(renderCard(EXPORT_SIZE_PX.width / PixelRatio.get())),
    isSharing: card !== null,
    exportView: card !== null && <ExportView onDrawn={shareView}>{card}</ExportView>,
  };
}

/** Calls `onDrawn` when no image is pending. The root layout has already loaded the fonts. */
function ExportView({ onDrawn, children }: { onDrawn: (view: View) => void; children: ReactNode }) {
  const view = useRef<View>(null);
  const [pendingImageCount, setPendingImageCount] = useState(0);
  const addPendingImage = useCallback(() => {
    setPendingImageCount((count) => count + 1);
    return () => setPendingImageCount((count) => count - 1);
  }, []);

  useEffect(() => {
    if (pendingImageCount > 0) return;
    const timer = setTimeout(() => view.current && onDrawn(view.current), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onDrawn, pendingImageCount]);

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} collapsable={false}>
        <AddPendingImageContext value={addPendingImage}>{children}</AddPendingImageContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, right: '100%', alignItems: 'flex-start' },
});
