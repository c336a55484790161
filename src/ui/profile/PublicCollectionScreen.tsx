import { Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useAccount } from '@/providers/UserProvider';
import { hasErrorCode } from '@/services/api/errors';
import { EmptyState } from '@/ui/components/EmptyState';
import { Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { ScrollScreen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { PublicRecordTile } from '@/ui/profile/PublicRecordTile';
import { usePublicRecords } from '@/ui/profile/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

type CollectionScope = 'all' | 'common';

const SCOPES = ['all', 'common'] as const;
const EMPTY_TEXT_NAMES = { all: 'empty', common: 'noCommon' } as const;
const SKELETON_TILE_COUNT = 6;

interface PublicCollectionScreenProps {
  handle: string;
  initialScope: CollectionScope;
}

export function PublicCollectionScreen({ handle, initialScope }: PublicCollectionScreenProps) {
  const { t } = useTranslation();
  const isOwn = useAccount().handle === handle;
  const [scope, setScope] = useState(initialScope);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const records = usePublicRecords(handle, { search, in_common: scope === 'common' });
  const tileSize = Math.floor((useWindowDimensions().width - 2 * GUTTER - SPACING.md) / 2);
  const emptyTextName = search ? 'noMatch' : EMPTY_TEXT_NAMES[scope];

  return (
    <>
      <Stack.Screen options={{ title: t('profiles.collection.screenTitle', { handle }) }} />
      {hasErrorCode(records.error, 'not_found') ? (
        <ScrollScreen>
          <EmptyState
            icon={Lock}
            title={t('profiles.collection.privateTitle')}
            message={t('profiles.collection.privateMessage', { handle })}
          />
        </ScrollScreen>
      ) : (
        <PagedList
          query={records}
          layout="grid"
          renderItem={(record) => <PublicRecordTile record={record} size={tileSize} />}
          header={
            <>
              <SearchField
                placeholder={t('profiles.collection.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
              {!isOwn && (
                <SegmentedControl
                  options={SCOPES.map((value) => ({
                    value,
                    label: t(`profiles.collection.${value}Tab`),
                  }))}
                  value={scope}
                  onChange={setScope}
                />
              )}
            </>
          }
          skeleton={
            <Skeleton>
              <Row gap="md" isWrapping>
                {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
                  <SkeletonBlock key={index} width={tileSize} height={tileSize} />
                ))}
              </Row>
            </Skeleton>
          }
          emptyState={
            <EmptyState
              icon={search ? SearchX : Disc3}
              title={t(`profiles.collection.${emptyTextName}Title`)}
              message={t(`profiles.collection.${emptyTextName}Message`, { handle })}
            />
          }
        />
      )}
    </>
  );
}
