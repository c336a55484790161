import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/usePreference';
import { useAccount } from '@/providers/UserProvider';
import { GenreTiles } from '@/ui/account/GenreTiles';
import { MIN_GENRE_COUNT } from '@/ui/account/profileForm';
import { useUpdateAccount } from '@/ui/account/queries';
import { SaveAccountButton } from '@/ui/account/SaveAccountButton';
import { StepHeading } from '@/ui/account/StepHeading';
import { ScrollScreen } from '@/ui/components/Screen';

export function GenresStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const [genres, setGenres] = usePreference('setupGenres', useAccount().genres);
  const missingCount = MIN_GENRE_COUNT - genres.length;

  return (
    <ScrollScreen
      footer={
        <SaveAccountButton
          label={
            missingCount > 0
              ? t('account.genres.missing', { count: missingCount })
              : t('account.continue')
          }
          update={update}
          isDisabled={missingCount > 0}
          onPress={() => update.mutate({ genres }, { onSuccess: onDone })}
        />
      }
    >
      <StepHeading
        title={t('account.setup.genresTitle')}
        message={t('account.setup.genresMessage')}
      />
      <GenreTiles value={genres} onChange={setGenres} />
    </ScrollScreen>
  );
}
