import { View } from 'react-native';

import { pickByHash } from '@/core/pickByHash';
import { Disc } from '@/ui/components/Disc';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** Each stands out against black vinyl. */
const LABEL_COLORS = ['#3F8FD2', '#E9B824', '#EE4F27', '#F29BBF', '#C5E063', '#2BB3A3'] as const;
/** The rim separates black vinyl from the dark scheme's surfaces. */
const RIM_WIDTH = 1;

/** A room's picture: a disc whose label colour follows from its name. */
export function RoomDisc({ name, size }: { name: string; size: number }) {
  return (
    <View style={useStyles().rim}>
      <Disc size={size - 2 * RIM_WIDTH} labelColor={pickByHash(name, LABEL_COLORS)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rim: { borderWidth: RIM_WIDTH, borderRadius: RADIUS.pill, borderColor: colors.borderStrong },
}));
