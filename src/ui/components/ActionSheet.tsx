import { ListCard } from '@/ui/components/Card';
import type { IconComponent } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Sheet, type SheetProps } from '@/ui/components/Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({ actions, ...sheet }: SheetProps & { actions: SheetAction[] }) {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            isTitleBold={actions.some(({ subtitle }) => subtitle)}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
