import { useTranslation } from 'react-i18next';

import { Notice } from './design-system';

export function Disclaimer() {
  const { t } = useTranslation();
  return <Notice tone="muted" icon="information-circle-outline" text={t('common.disclaimer')} />;
}
