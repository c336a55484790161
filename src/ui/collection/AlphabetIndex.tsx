import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import type { IndexSection } from '@/core/recordSort';
import { AppText } from '@/ui/components/AppText';
import { playHaptic } from '@/ui/haptics';
import { createThemedStyles } from '@/ui/theme';
import { GUTTER, RADIUS, SPACING } from '@/ui/tokens';

interface AlphabetIndexProps {
  sections: readonly IndexSection[];
  onSelect: (section: IndexSection) => void;
}

const LETTER_HEIGHT = 19;
const PREVIEW_SIZE = 56;

/** A column of letters in the right gutter. Touching it or dragging along it selects a section. */
export function AlphabetIndex({ sections, onSelect }: AlphabetIndexProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(sections.length * LETTER_HEIGHT);
  const [activeIndex, setActiveIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const activeLetter = sections[activeIndex]?.letter;

  function selectSection(index: number): void {
    const clampedIndex = Math.max(0, Math.min(index, sections.length - 1));
    const section = sections[clampedIndex];
    if (!section || (isDragging && clampedIndex === activeIndex)) return;
    playHaptic('selection');
    setActiveIndex(clampedIndex);
    onSelect(section);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectSection(Math.floor((nativeEvent.locationY / height) * sections.length));
    setIsDragging(true);
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="slider"
        aria-label={t('collection.index')}
        aria-valuetext={activeLetter}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectSection(activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={[styles.letters, { height: sections.length * LETTER_HEIGHT }]}
      >
        {sections.map(({ letter }) => (
          <View key={letter} style={styles.letter}>
            <AppText variant="tag" color="accentText" allowFontScaling={false} selectable={false}>
              {letter}
            </AppText>
          </View>
        ))}
        {isDragging && (
          <View style={[styles.preview, { top: ((activeIndex + 0.5) / sections.length) * height }]}>
            <AppText variant="title" color="background" allowFontScaling={false}>
              {activeLetter}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  letters: { maxHeight: '100%', width: GUTTER + SPACING.sm, alignItems: 'flex-end' },
  // The letters take no touches, so that `locationY` is relative to the whole column.
  letter: {
    flex: 1,
    width: GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  preview: {
    position: 'absolute',
    right: PREVIEW_SIZE,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    marginTop: -PREVIEW_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
