import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

/** A card whose children are rows, with a separator between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that the rows together look like a ListCard. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <Card style={[styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
      {!isLast && <Separator />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACING.md + 2 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: 1, backgroundColor: colors.border },
}));
