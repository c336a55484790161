import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { getArtworkPalette } from '@/ui/artworkPalettes';
import { FONTS } from '@/ui/typography';

interface AvatarProps {
  handle: string | null;
  url: string | null;
  size?: number;
}

export function Avatar({ handle, url, size = 44 }: AvatarProps) {
  const { background, text } = getArtworkPalette(handle ?? '');
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, circle, { backgroundColor: background }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: text, fontSize: size * 0.4 }]}
      >
        {handle?.charAt(0).toUpperCase()}
      </Text>
      {!!url && <Image source={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontFamily: FONTS.heading },
});
