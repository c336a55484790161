import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

export function GradeChip({ label }: { label: string }) {
  return (
    <View style={useStyles().chip}>
      <AppText variant="tag" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
