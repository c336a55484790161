import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { Cover } from '@/ui/components/Cover';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { getSide, OTHER_ROLES } from '@/ui/trades/tradeSides';

const COVER_SIZE = 44;
const COVER_OFFSET = 20;

/** The first record that the user gets, in front of the first that they give. */
export function CoverPair({ trade: { terms, role } }: { trade: Schemas['TradeSummary'] }) {
  const styles = useStyles();
  const [givenRecord] = getSide(terms, role).records;
  const [receivedRecord] = getSide(terms, OTHER_ROLES[role]).records;
  return (
    <View style={styles.covers}>
      {givenRecord && <Cover source={givenRecord} size={COVER_SIZE} />}
      <View style={styles.frontCover}>
        {receivedRecord && <Cover source={receivedRecord} size={COVER_SIZE} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  covers: { width: COVER_SIZE + COVER_OFFSET, height: COVER_SIZE + COVER_OFFSET },
  frontCover: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: RADIUS.cover + 2,
    backgroundColor: colors.surface,
  },
}));
