import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { playHaptic } from '@/ui/haptics';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface ChoiceListProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceList<Value>({ choices, value, onChange }: ChoiceListProps<Value>) {
  return (
    <ListCard>
      {choices.map(({ value: choiceValue, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          isChecked={choiceValue === value}
          trailing={
            choiceValue === value ? (
              <Icon icon={CircleCheck} color="accentText" />
            ) : (
              <Icon icon={Circle} color="textMuted" />
            )
          }
          onPress={() => {
            playHaptic('selection');
            onChange(choiceValue);
          }}
        />
      ))}
    </ListCard>
  );
}
