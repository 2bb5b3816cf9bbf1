import { useTranslation } from 'react-i18next';

import { dataAgeWarning } from '../domain/dataAge';
import { useContent } from './useContent';
import { useDeviceDay, useLegalDay } from './useLegalDay';
import { useLastCheckAt } from './useUpdateStatus';

/** `{ title, text }` saying that the data is old or that the device's date looks wrong; otherwise null. */
export function useDataAge() {
  const { t } = useTranslation();
  const bundle = useContent()?.bundle;
  const lastCheckAt = useLastCheckAt();
  const deviceDay = useDeviceDay();
  const day = useLegalDay();
  const warning = bundle && dataAgeWarning(bundle, lastCheckAt, deviceDay);
  if (!warning) return null;

  const values = { day, deviceDay, date: bundle.publishedAt, days: warning.days };
  return { title: t(`updates.${warning.code}Title`, values), text: t(`updates.${warning.code}Text`, values) };
}
