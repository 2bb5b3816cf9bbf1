import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { municipalityDisplayName } from '../../domain/municipalityNames';
import { useMunicipalitySearch } from '../../hooks/useMunicipalities';
import {
  BottomSheet,
  EmptyState,
  ListPage,
  PendingQuery,
  PinnedBar,
  Row,
  SearchField,
  StatusTag,
} from '../design-system';

export function MunicipalityRow({ municipality, onPick }) {
  const { t } = useTranslation();
  return (
    <Row
      standalone
      title={municipalityDisplayName(municipality.name)}
      subtitle={municipalityDisplayName(municipality.province)}
      onPress={() => onPick(municipality.ineCode)}
    >
      {municipality.verified && <StatusTag tone="info" label={t('place.hasLocalRules')} />}
    </Row>
  );
}

export function MunicipalityPicker({ onPick, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query, rows, loadMore } = useMunicipalitySearch(text);
  return (
    <BottomSheet title={t('place.choose')} onClose={onClose}>
      <PinnedBar>
        <SearchField label={t('place.field')} value={text} onChangeText={setText} />
      </PinnedBar>
      <ListPage
        data={rows}
        keyExtractor={({ ineCode }) => ineCode}
        restartKey={text}
        renderItem={({ item }) => <MunicipalityRow municipality={item} onPick={onPick} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          rows ? (
            <EmptyState icon="location-outline" title={t('place.noMatch')} hint={t('place.noMatchHint')} />
          ) : (
            <PendingQuery query={query} />
          )
        }
      />
    </BottomSheet>
  );
}
