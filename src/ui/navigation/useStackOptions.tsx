import type { NativeStackNavigationOptions } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/components/IconButton';
import { goBack } from '@/ui/navigation/goBack';
import { useColors } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

/** Routes in this group open as modal sheets. */
const FORM_GROUP = '(forms)';

function CloseButton() {
  const { t } = useTranslation();
  return <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={goBack} />;
}

/** Returns a Stack's `screenOptions`. Each screen sets its own title with `Stack.Screen`. */
export function useStackOptions() {
  const colors = useColors();
  return ({ route }: { route: { name: string } }): NativeStackNavigationOptions => ({
    title: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 17, fontWeight: 'normal' },
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    contentStyle: { backgroundColor: colors.background },
    ...(route.name.startsWith(FORM_GROUP) && {
      presentation: 'modal',
      headerLeft: () => <CloseButton />,
    }),
  });
}
