import { useTranslation } from 'react-i18next';

import { useUpdateStatus } from '../../hooks/useUpdateStatus';
import { Notice } from '../design-system';
import { failureReason } from './failureReason';

export function UpdateFailureNotice({ bundle }) {
  const { t } = useTranslation();
  const { failure } = useUpdateStatus();
  if (!failure) return null;
  return (
    <Notice
      tone="warning"
      title={t('updates.failed', { date: bundle.publishedAt })}
      text={failureReason(t, failure)}
    />
  );
}
