import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../design-system';

const STATUS_TONES = { valid: 'success', expired: 'error', none: 'error', unknown: 'warning' };

/** A model's certificate says nothing of a unit that we are unsure is that model, so a warning takes the green. */
export const CertificateTag = memo(function CertificateTag({ status, warning }) {
  const { t } = useTranslation();
  if (warning && status === 'valid') return <StatusTag tone="warning" label={t('vehicle.listedButUnsure')} />;
  return <StatusTag tone={STATUS_TONES[status]} label={t(`vehicle.certificateStatus.${status}`)} />;
});
