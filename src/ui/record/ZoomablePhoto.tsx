import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/core/types';

interface ZoomablePhotoProps {
  photo: Photo;
  width: number;
  height: number;
  /** While true, dragging pans the photo. Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that a view of `length`, enlarged by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** A photo that a pinch or a double tap enlarges. */
export function ZoomablePhoto({
  photo,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }, [isZoomed, offsetX, offsetY, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
      const growth = newScale / scale.get() - 1;
      // The point between the fingers stays in place.
      const newOffsetX = offsetX.get() - (focalX - width / 2 - offsetX.get()) * growth;
      const newOffsetY = offsetY.get() - (focalY - height / 2 - offsetY.get()) * growth;
      scale.set(newScale);
      offsetX.set(clampOffset(newOffsetX, width, newScale));
      offsetY.set(clampOffset(newOffsetY, height, newScale));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        scale.set(withTiming(DOUBLE_TAP_SCALE));
        offsetX.set(withTiming((width / 2 - x) * (DOUBLE_TAP_SCALE - 1)));
        offsetY.set(withTiming((height / 2 - y) * (DOUBLE_TAP_SCALE - 1)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={photo.url}
            placeholder={photo.thumbnail_url}
            contentFit="contain"
            placeholderContentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
