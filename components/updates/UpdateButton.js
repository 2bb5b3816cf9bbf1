import { useTranslation } from 'react-i18next';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { PillButton, ProgressBar } from '../design-system';

export function UpdateButton() {
  const { t } = useTranslation();
  const { phase, progress, updateNow } = useUpdateStatus();
  const label = t(`updates.phases.${phase}`);
  return (
    <>
      <PillButton label={label} icon="cloud-download-outline" busy={phase !== 'idle'} onPress={updateNow} />
      {progress !== null && <ProgressBar fraction={progress} label={label} />}
    </>
  );
}
