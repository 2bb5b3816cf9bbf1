import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { Announcement, PillButton } from '../design-system';
import { failureReason } from './failureReason';
import { UpdateProgress } from './UpdateProgress';

export function UpdateButton() {
  const { t } = useTranslation();
  const { phase, outcome, failure, updateNow } = useUpdateStatus();
  // A screen reader hears the result only once the user has asked for one.
  const [hasResult, setHasResult] = useState(false);
  const result = failure ? failureReason(t, failure) : outcome && t(`updates.outcomes.${outcome}`);

  async function update() {
    setHasResult(false);
    await updateNow();
    setHasResult(true);
  }

  return (
    <>
      <PillButton
        label={t(`updates.phases.${phase}`)}
        icon="cloud-download-outline"
        busy={phase !== 'idle'}
        onPress={update}
      />
      <UpdateProgress />
      {hasResult && result && <Announcement message={t('updates.result', { result })} />}
    </>
  );
}
