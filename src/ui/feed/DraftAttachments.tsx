import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSpins } from '@/hooks/useCollection';
import { useServices } from '@/providers/ServicesProvider';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { Column } from '@/ui/components/Layout';
import { SwitchRow } from '@/ui/components/ListRow';
import { RecordRow } from '@/ui/components/RecordRow';
import { hasCurrentSpin } from '@/ui/feed/nowPlaying';
import { NowPlayingCard } from '@/ui/feed/NowPlayingCard';
import { PostPhoto } from '@/ui/feed/PostPhoto';
import type { DraftContext, DraftEditor } from '@/ui/feed/useDraft';
import { showErrorToast } from '@/ui/toast';
import { SPACING } from '@/ui/tokens';

export function DraftRecord({ editor, context }: { editor: DraftEditor; context: DraftContext }) {
  const { t } = useTranslation();
  const spins = useSpins();
  const { draft, record, updateDraft } = editor;
  if (!record) return null;
  const spinHint = t(
    hasCurrentSpin(spins, record.id) ? 'feed.compose.spinAlreadyLogged' : 'feed.compose.logsSpin',
  );

  if (context.nowPlayingRecordId) {
    return (
      <Column gap="sm">
        <NowPlayingCard record={record} isSpinning />
        <AppText variant="detail" color="textMuted">
          {spinHint}
        </AppText>
      </Column>
    );
  }
  return (
    <ListCard>
      <RecordRow
        record={record}
        trailing={
          <IconButton
            icon={X}
            accessibilityLabel={t('feed.compose.removeRecord')}
            onPress={() => updateDraft({ recordId: null, isNowPlaying: false })}
          />
        }
      />
      {!context.promptId && (
        <SwitchRow
          title={t('feed.compose.isPlaying')}
          subtitle={draft.isNowPlaying ? spinHint : undefined}
          isOn={draft.isNowPlaying}
          onChange={(isNowPlaying) => updateDraft({ isNowPlaying })}
        />
      )}
    </ListCard>
  );
}

export function DraftPhoto({ editor: { draft, setPhoto } }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  if (!draft.photoId) return null;
  return (
    <View>
      <PostPhoto
        url={photoFiles.getUri(draft.photoId)}
        accessibilityLabel={t('feed.compose.attachedPhoto')}
        isCropped={false}
      />
      <View style={styles.removePhoto}>
        <IconButton
          icon={X}
          variant="secondary"
          accessibilityLabel={t('feed.compose.removePhoto')}
          onPress={() => setPhoto(null).catch(showErrorToast)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  removePhoto: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
