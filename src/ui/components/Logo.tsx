import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Disc } from '@/ui/components/Disc';
import { Row } from '@/ui/components/Layout';
import { useColors } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

export function Logo({ size, color }: { size: number; color?: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row style={{ gap: size * 0.3 }}>
      <Disc size={size} />
      <Text
        allowFontScaling={false}
        style={{ fontFamily: FONTS.heading, fontSize: size * 0.74, color: color ?? colors.text }}
      >
        {t('common.appName')}
      </Text>
    </Row>
  );
}
