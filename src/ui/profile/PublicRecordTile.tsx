import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';

interface PublicRecordTileProps {
  record: Schemas['PublicRecord'];
  size: number;
  /** Leaves out the grades, year and variant. */
  isCompact?: boolean;
}

/** A record of another collector. One that is matched to a pressing opens that pressing. */
export function PublicRecordTile({ record, size, isCompact }: PublicRecordTileProps) {
  const { t } = useTranslation();
  const label = t('profiles.coverLabel', { title: record.title, artist: record.artist });
  const content = (
    <Column gap="xs" style={{ width: size }}>
      <Cover source={record} size={size} />
      <Column>
        <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'} numberOfLines={1}>
          {record.title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'detail'} color="textMuted" numberOfLines={1}>
          {record.artist}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {joinDetails([record.year, record.variant])}
          </AppText>
        )}
      </Column>
      {!isCompact && (
        <Row gap="xs" isWrapping>
          {record.media_grade && <GradeChip label={record.media_grade} />}
          {record.sleeve_grade && <GradeChip label={record.sleeve_grade} />}
        </Row>
      )}
    </Column>
  );
  return record.release_id === null ? (
    <View accessible aria-label={label}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={() => router.push(`/release/${record.release_id}`)}>
      {content}
    </Touchable>
  );
}
