import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextField';

const MAX_QUERY_LENGTH = 300;

export function SearchField({ value, onChangeText, label, ...boxProps }) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label={t('common.clearText')} onPress={() => onChangeText('')} />
        )
      }
      {...boxProps}
    />
  );
}
