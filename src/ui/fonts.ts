import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';

import { FONTS } from '@/ui/typography';

export const FONT_ASSETS = {
  [FONTS.regular]: AtkinsonHyperlegibleNext_400Regular,
  [FONTS.bold]: AtkinsonHyperlegibleNext_700Bold,
  [FONTS.heading]: BricolageGrotesque_700Bold,
  [FONTS.display]: BricolageGrotesque_800ExtraBold,
};
