import { Tabs } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/providers/UserProvider';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { TEXT_STYLES } from '@/ui/typography';

const TAB_BAR_HEIGHT = 58;
// At 320 pt, six tabs are narrower than the two longest labels. Those are at the ends of the bar,
// and extend into its padding and into the free space of their neighbours.
const LABEL_WIDTH = 66;

function createTabOptions(title: string, icon: IconComponent) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon icon={icon} size={24} color={focused ? 'accentText' : 'textMuted'} />
    ),
  };
}

export function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isModerator = useAccount().role === 'moderator';
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...TEXT_STYLES.tag,
          fontWeight: 'normal',
          letterSpacing: isModerator ? -0.3 : 0,
          width: LABEL_WIDTH,
          maxWidth: LABEL_WIDTH,
        },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingHorizontal: isModerator ? SPACING.xs + 2 : 0,
          backgroundColor: colors.surface,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('common.tabs.collection'), Disc3)} />
      <Tabs.Screen name="feed" options={createTabOptions(t('common.tabs.feed'), Newspaper)} />
      <Tabs.Screen name="market" options={createTabOptions(t('common.tabs.market'), Store)} />
      <Tabs.Screen name="discover" options={createTabOptions(t('common.tabs.discover'), Compass)} />
      <Tabs.Screen
        name="profile"
        options={createTabOptions(t('common.tabs.profile'), CircleUserRound)}
      />
      <Tabs.Protected guard={isModerator}>
        <Tabs.Screen
          name="moderator"
          options={{
            ...createTabOptions(t('common.tabs.moderator'), ShieldCheck),
            tabBarItemStyle: { flex: 1.15 },
          }}
        />
      </Tabs.Protected>
    </Tabs>
  );
}
