import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, PillButton, ScrollPage } from '../design-system';

/** Takes the place of an open detail whose row is not in the new content. */
export function RemovedByUpdate() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <EmptyState icon="document-outline" title={t('updates.removedTitle')} hint={t('updates.removedHint')}>
        <PillButton label={t('updates.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollPage>
  );
}
