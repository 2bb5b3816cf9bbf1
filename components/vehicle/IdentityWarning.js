import { useTranslation } from 'react-i18next';

import { Notice } from '../design-system';

/** Says why the unit in front of the user may not be the model shown. */
export function IdentityWarning({ warning }) {
  const { t } = useTranslation();
  if (!warning) return null;
  return (
    <Notice tone="warning" title={t(`warnings.${warning}.title`)} text={t(`warnings.${warning}.text`)} />
  );
}
