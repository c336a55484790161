import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { OfflineBanner } from '@/ui/components/Banner';
import { Column } from '@/ui/components/Layout';
import { TabScreen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { SearchResults } from '@/ui/discover/SearchResults';
import { Suggestions } from '@/ui/discover/Suggestions';
import { GUTTER, SPACING } from '@/ui/tokens';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const isFocused = useIsFocused();
  useBackButton(isFocused && text !== '', () => setText(''));
  return (
    <TabScreen title={t('common.tabs.discover')}>
      <Column gap="sm" style={styles.toolbar}>
        <SearchField
          placeholder={t('discover.searchPlaceholder')}
          value={text}
          onChangeText={setText}
        />
        <OfflineBanner />
      </Column>
      {searchText ? <SearchResults text={searchText} /> : <Suggestions />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
