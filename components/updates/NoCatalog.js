import { useTranslation } from 'react-i18next';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { EmptyState, LoadingState, ScrollPage } from '../design-system';
import { failureReason } from './failureReason';
import { UpdateButton } from './UpdateButton';

/** Takes the place of any screen that needs content before the first download has succeeded. */
export function NoCatalog() {
  const { t } = useTranslation();
  const { phase, failure } = useUpdateStatus();
  if (phase !== 'idle' && !failure) return <LoadingState label={t('updates.firstDownload')} />;
  return (
    <ScrollPage>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('updates.noCatalog')}
        hint={failure && failureReason(t, failure)}
      >
        <UpdateButton />
      </EmptyState>
    </ScrollPage>
  );
}
