import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultTag } from '../components/check/ResultTag';
import {
  AppText,
  EmptyState,
  ListPage,
  PendingQuery,
  PillButton,
  Row,
  StatusTag,
  Wrap,
} from '../components/design-system';
import { findById, vehicleName } from '../domain/catalog';
import { overallState } from '../domain/check/requirements';
import { municipalityDisplayName } from '../domain/municipalityNames';
import { useCheckHistory } from '../hooks/useCheckHistory';
import { useContent } from '../hooks/useContent';
import { useOpenTab } from '../hooks/useOpenTab';

export default function CheckHistoryScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const vehicles = useContent()?.vehicles;
  const { query, rows, loadMore } = useCheckHistory();
  if (!rows) return <PendingQuery query={query} />;
  return (
    <ListPage
      data={rows}
      renderItem={({ item }) => (
        <RecordRow record={item} vehicle={vehicles && findById(vehicles, item.vehicleId)} />
      )}
      onEndReached={loadMore}
      ListEmptyComponent={
        <EmptyState icon="time-outline" title={t('history.empty')} hint={t('history.emptyHint')}>
          <PillButton label={t('history.start')} onPress={() => openTab('Check')} />
        </EmptyState>
      }
    />
  );
}

const RecordRow = memo(function RecordRow({ record, vehicle }) {
  const { t } = useTranslation();
  const { nickname, myVehicleId, municipalityName, resultSummary, createdAt } = record;
  const isRemoved = myVehicleId ? nickname === null : !vehicle;
  const details = [
    t('common.moment', { date: createdAt }),
    municipalityName && municipalityDisplayName(municipalityName),
  ];
  return (
    <Row
      standalone
      accessible
      title={nickname ?? (vehicle ? vehicleName(vehicle) : t('history.unnamed'))}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      <Wrap>
        <ResultTag result={overallState(resultSummary)} warning={resultSummary.warning} />
        {isRemoved && <StatusTag tone="muted" icon="trash-outline" label={t('history.vehicleRemoved')} />}
        <AppText variant="caption" tone="muted">
          {t('check.counts', resultSummary)}
        </AppText>
      </Wrap>
    </Row>
  );
});
