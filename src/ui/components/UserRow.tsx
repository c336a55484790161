import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Avatar } from '@/ui/components/Avatar';
import { Column, Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { openProfile } from '@/ui/profile/openProfile';
import { SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface UserRowProps {
  user: { id: string; handle: string; avatar_url: string | null };
  subtitle?: string;
  trailing?: ReactNode;
  /** Leaves out the vertical padding, for the head of a card. */
  isCompact?: boolean;
}

/** A collector's avatar and handle, which open their profile. */
export function UserRow({ user, subtitle, trailing, isCompact }: UserRowProps) {
  return (
    <Row style={!isCompact && styles.padded}>
      <Touchable role="link" onPress={() => openProfile(user)} style={styles.link}>
        <Avatar handle={user.handle} url={user.avatar_url} size={isCompact ? 40 : 44} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {user.handle}
          </AppText>
          {!!subtitle && (
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: SPACING.sm },
  link: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
