import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../design-system';

/**
 * Opens the questions about a scooter that the catalog lacks. `label` is what a scan read of it, and `onOpen` lets
 * a picker close first.
 */
export function NotListedButton({ label, onOpen, variant = 'outline' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function open() {
    onOpen?.();
    navigation.navigate('Questions', { clues: label ? { label } : {} });
  }
  return (
    <PillButton label={t('answer.notListed')} icon="help-circle-outline" variant={variant} onPress={open} />
  );
}
