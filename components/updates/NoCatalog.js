import { useTranslation } from 'react-i18next';

import { hasFoundContent, useUpdateStatus } from '../../hooks/useUpdateStatus';
import { EmptyState, LoadingState, ScrollPage } from '../design-system';
import { failureReason } from './failureReason';
import { UpdateButton } from './UpdateButton';
import { UpdateProgress } from './UpdateProgress';

/** Takes the place of any screen that needs content before the first download has succeeded. */
export function NoCatalog() {
  const { t } = useTranslation();
  const { phase, failure } = useUpdateStatus();
  // A failure stays in view while a retry is only checking, so that the screen does not flicker.
  if (hasFoundContent(phase) || (phase === 'checking' && !failure)) {
    const hasArrived = phase === 'verifying' || phase === 'applying';
    return (
      <ScrollPage>
        <LoadingState label={t(hasArrived ? `updates.phases.${phase}` : 'updates.firstDownload')}>
          <UpdateProgress />
        </LoadingState>
      </ScrollPage>
    );
  }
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
