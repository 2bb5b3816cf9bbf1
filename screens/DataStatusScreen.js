import { useTranslation } from 'react-i18next';

import { AppText, DetailRow, Notice, RowGroup, ScrollPage, SectionHeader } from '../components/design-system';
import { CatalogChangeNotices } from '../components/saved/CatalogChangeNotices';
import { DataAgeNotice } from '../components/updates/DataAgeNotice';
import { NoCatalog } from '../components/updates/NoCatalog';
import { UpdateButton } from '../components/updates/UpdateButton';
import { UpdateFailureNotice } from '../components/updates/UpdateFailureNotice';
import { REQUIRED_TABLES } from '../domain/bundle/format';
import { useContent } from '../hooks/useContent';
import { hasFoundContent, useUpdateStatus } from '../hooks/useUpdateStatus';

function changesText(t, counts) {
  const parts = Object.entries(counts).filter(([, total]) => total > 0);
  return (
    parts.map(([kind, total]) => t(`updates.changes.${kind}`, { total })).join(' · ') ||
    t('updates.changes.none')
  );
}

export default function DataStatusScreen() {
  const { t } = useTranslation();
  const content = useContent();
  const { phase, outcome, failure, lastCheckAt } = useUpdateStatus();
  if (!content) return <NoCatalog />;

  const { bundle } = content;
  const moment = (date) => (date ? t('common.moment', { date }) : t('common.noData'));
  const rowCount = (table) => content[table]?.length ?? content.municipalityCount;
  return (
    <ScrollPage>
      <RowGroup>
        <DetailRow label={t('updates.version')} value={String(bundle.version)} />
        <DetailRow label={t('updates.publishedAt')} value={moment(bundle.publishedAt)} />
        <DetailRow label={t('updates.lastUpdate')} value={moment(bundle.downloadedAt)} />
        <DetailRow label={t('updates.lastCheck')} value={moment(lastCheckAt)} />
      </RowGroup>
      <UpdateButton />
      {phase === 'idle' && outcome && !failure && (
        <Notice tone="success" title={t(`updates.outcomes.${outcome}`)} />
      )}
      {!hasFoundContent(phase) && <UpdateFailureNotice bundle={bundle} />}
      <DataAgeNotice />
      <CatalogChangeNotices />
      <SectionHeader title={t('updates.onDevice')} />
      <RowGroup>
        {REQUIRED_TABLES.map((table) => (
          <DetailRow
            key={table}
            label={t(`updates.tables.${table}`)}
            value={t('common.number', { value: rowCount(table) })}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('updates.lastChanges')} />
      <RowGroup>
        {REQUIRED_TABLES.map((table) => (
          <DetailRow
            key={table}
            label={t(`updates.tables.${table}`)}
            value={changesText(t, bundle.changes[table])}
          />
        ))}
      </RowGroup>
      <AppText variant="secondary" tone="muted">
        {t('updates.schedule')}
      </AppText>
    </ScrollPage>
  );
}
