import { useTranslation } from 'react-i18next';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { PillButton } from '../design-system';
import { UpdateProgress } from './UpdateProgress';

export function UpdateButton() {
  const { t } = useTranslation();
  const { phase, updateNow } = useUpdateStatus();
  const label = t(`updates.phases.${phase}`);
  return (
    <>
      <PillButton label={label} icon="cloud-download-outline" busy={phase !== 'idle'} onPress={updateNow} />
      <UpdateProgress />
    </>
  );
}
