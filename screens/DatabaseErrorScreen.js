import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { EmptyState, PillButton } from '../components/design-system';
import { StandalonePage } from '../components/StandalonePage';

export default function DatabaseErrorScreen({ isRetrying, onRetry }) {
  const { t } = useTranslation();
  const hint = t(Platform.OS === 'web' ? 'startup.databaseHintInBrowser' : 'startup.databaseHint');
  return (
    <StandalonePage>
      <EmptyState icon="server-outline" title={t('startup.databaseFailed')} hint={hint}>
        <PillButton label={t('common.retry')} busy={isRetrying} onPress={onRetry} />
      </EmptyState>
    </StandalonePage>
  );
}
