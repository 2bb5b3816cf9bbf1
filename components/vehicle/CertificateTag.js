import { useTranslation } from 'react-i18next';

import { modelBadge } from '../../domain/answer/tones';
import { useAssessment } from '../../hooks/useAssessment';
import { StatusTag } from '../design-system';

function Badge({ badge }) {
  const { t } = useTranslation();
  return <StatusTag tone={badge.tone} label={t(`vehicle.certificateStatus.${badge.key}`)} />;
}

function ScannedBadge({ vehicle, label }) {
  return <Badge badge={useAssessment({ vehicleId: vehicle.id, label }).badge} />;
}

/** A model's certificate status, or that of the unit whose `label` was scanned. */
export const CertificateTag = ({ vehicle, label }) =>
  label ? <ScannedBadge vehicle={vehicle} label={label} /> : <Badge badge={modelBadge(vehicle)} />;
