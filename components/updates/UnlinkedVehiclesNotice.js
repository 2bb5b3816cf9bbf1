import { useTranslation } from 'react-i18next';

import { useDismissUnlinkNotices, useMyVehicles } from '../../hooks/useMyVehicles';
import { Notice, TextButton } from '../design-system';

/** Names the saved vehicles whose model has left the catalog, until the user dismisses it. */
export function UnlinkedVehiclesNotice() {
  const { t } = useTranslation();
  const unlinked = useMyVehicles().data?.filter((saved) => saved.unlinkNoticePending) ?? [];
  const dismissal = useDismissUnlinkNotices();
  if (unlinked.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('updates.unlinkedTitle', { names: unlinked.map((saved) => saved.nickname).join(', ') })}
      text={t('updates.unlinkedText')}
    >
      <TextButton
        label={t('common.understood')}
        onPress={() => dismissal.mutate(unlinked.map((saved) => saved.id))}
      />
    </Notice>
  );
}
