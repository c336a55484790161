import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/ui/components/Icon';
import { TextField, type TextFieldProps } from '@/ui/components/TextField';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={props.placeholder}
      isLabelHidden
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <Touchable
            aria-label={t('common.clearSearch')}
            hitSlop={SPACING.lg}
            onPress={() => props.onChangeText('')}
          >
            <Icon icon={X} color="textMuted" />
          </Touchable>
        )
      }
      {...props}
    />
  );
}
