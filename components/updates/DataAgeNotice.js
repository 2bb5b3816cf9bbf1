import { useTranslation } from 'react-i18next';

import { dataAgeWarning } from '../../domain/dataAge';
import { useContent } from '../../hooks/useContent';
import { useDeviceDay, useLegalDay } from '../../hooks/useLegalDay';
import { useLastCheckAt } from '../../hooks/useUpdateStatus';
import { Notice } from '../design-system';

/** Goes beside a verdict. Says that its data is old or that the device's date looks wrong, or shows nothing. */
export function DataAgeNotice() {
  const { t } = useTranslation();
  const bundle = useContent()?.bundle;
  const lastCheckAt = useLastCheckAt();
  const deviceDay = useDeviceDay();
  const day = useLegalDay();
  const warning = bundle && dataAgeWarning(bundle, lastCheckAt, deviceDay);
  if (!warning) return null;

  const values = { day, deviceDay, date: bundle.publishedAt, days: warning.days };
  return (
    <Notice
      tone="warning"
      title={t(`updates.${warning.code}Title`, values)}
      text={t(`updates.${warning.code}Text`, values)}
    />
  );
}
