import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Field, InputFrame } from './TextField';
import { Touchable } from './Touchable';

/** An optional value that is chosen in a picker. */
export function SelectField({ label, icon, value, placeholder, error, hint, onPress, onClear }) {
  const { t } = useTranslation();
  return (
    <Field label={label} error={error} hint={hint}>
      <InputFrame tone={error ? 'error' : null}>
        <Touchable aria-label={`${label}: ${value ?? placeholder}`} onPress={onPress} style={styles.choice}>
          <Icon name={icon} />
          <AppText tone={value ? 'text' : 'muted'} style={styles.value}>
            {value ?? placeholder}
          </AppText>
        </Touchable>
        {value && (
          <IconButton icon="close-circle" label={t('common.clearField', { label })} onPress={onClear} />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
