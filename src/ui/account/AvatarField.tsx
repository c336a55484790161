import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IdentityValues } from '@/ui/account/profileForm';
import { Avatar } from '@/ui/components/Avatar';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { PhotoSourceSheet } from '@/ui/components/PhotoSourceSheet';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const AVATAR_SIZE = 96;

/** The `avatarUri` field of the enclosing FormProvider. */
export function AvatarField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handle = useWatch<IdentityValues, 'handle'>({ name: 'handle' }).trim().toLowerCase();
  const {
    field: { value: avatarUri, onChange },
  } = useController<IdentityValues, 'avatarUri'>({ name: 'avatarUri' });

  return (
    <Row gap="lg" style={styles.field}>
      {handle || avatarUri ? (
        <Avatar handle={handle} url={avatarUri} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.emptyAvatar}>
          <Icon icon={UserRound} size={40} color="textMuted" />
        </View>
      )}
      <Column gap="sm" isFlexible style={styles.actions}>
        <Button
          label={t(avatarUri ? 'account.avatar.change' : 'account.avatar.add')}
          icon={Camera}
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
        {!!avatarUri && (
          <Button
            label={t('account.avatar.remove')}
            variant="destructive"
            isCompact
            onPress={() => onChange(null)}
          />
        )}
      </Column>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={onChange}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { marginBottom: SPACING.sm },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  actions: { alignItems: 'flex-start' },
}));
