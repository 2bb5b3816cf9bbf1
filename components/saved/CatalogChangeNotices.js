import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHANGE_TONES } from '../../domain/catalogChange';
import { untoldChanges } from '../../domain/savedVehicle';
import { useContent } from '../../hooks/useContent';
import { useDismissCatalogChanges, useMyVehicles } from '../../hooks/useMyVehicles';
import { useOpenSaved } from '../../hooks/useOpenSaved';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { spacing } from '../../theme';
import { AppText, Notice, Stack, TextButton, Wrap } from '../design-system';

const MOST_SHOWN = 3;
const MOST_NAMED = 8;

/** Says what updates changed for the saved vehicles, a few notices at a time, until each is dismissed. */
export function CatalogChangeNotices() {
  const { t } = useTranslation();
  const content = useContent();
  const myVehicles = useMyVehicles().data;
  const changes = content && myVehicles ? untoldChanges(myVehicles, content.vehicles) : [];
  if (changes.length === 0) return null;
  return (
    <Stack>
      {changes.slice(0, MOST_SHOWN).map((change) => (
        <ChangeNotice key={change.affected[0].id} {...change} />
      ))}
      {changes.length > MOST_SHOWN && (
        <AppText variant="secondary" tone="muted">
          {t('catalogChanges.more', { count: changes.length - MOST_SHOWN })}
        </AppText>
      )}
    </Stack>
  );
}

function nicknamesOf(t, affected) {
  const names = affected
    .slice(0, MOST_NAMED)
    .map((saved) => saved.nickname)
    .join(', ');
  const others = affected.length - MOST_NAMED;
  return others > 0 ? t('catalogChanges.andOthers', { names, others }) : names;
}

function ChangeNotice({ kind, before, now, affected }) {
  const { t } = useTranslation();
  const namesOf = useVehicleNames();
  const open = useOpenSaved();
  const dismissal = useDismissCatalogChanges();

  function nameOf(entry) {
    if (!entry?.model) return t('catalogChanges.itsModel');
    const { title } = namesOf(entry);
    return entry.certificateNo ? `${title} (${entry.certificateNo})` : title;
  }
  const statusOf = (entry) =>
    entry?.certificateStatus && t(`vehicle.certificateStatus.${entry.certificateStatus}`);

  return (
    <Notice
      tone={CHANGE_TONES[kind]}
      title={t(`catalogChanges.${kind}.title`, {
        nickname: nicknamesOf(t, affected),
      })}
      text={t(`catalogChanges.${kind}.text`, {
        before: nameOf(before),
        now: nameOf(now),
        statusBefore: statusOf(before),
        statusNow: statusOf(now),
      })}
    >
      {dismissal.isError && (
        <AppText variant="label" role="alert">
          {t('catalogChanges.dismissFailed')}
        </AppText>
      )}
      <Wrap style={styles.actions}>
        {affected.length === 1 && (
          <TextButton label={t('catalogChanges.check')} onPress={() => open.check(affected[0].id)} />
        )}
        <TextButton
          label={t('common.understood')}
          disabled={dismissal.isPending}
          onPress={() => dismissal.mutate(affected.map((saved) => saved.id))}
        />
      </Wrap>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.xl, marginBottom: -spacing.sm, rowGap: 0 },
});
