import { useState } from 'react';

import { EmptyState, ListPage, PinnedBar, SearchField, Segments } from '../components/design-system';
import { InfractionRow, RuleRow } from '../components/law/LawRows';
import { NoCatalog } from '../components/updates/NoCatalog';
import { hasEnded } from '../domain/check/legalDay';
import { LAW_SEGMENTS, lawEntries, segmentOf } from '../domain/law/entries';
import { searchLaw } from '../domain/search/searchLaw';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';
import { useLegalDay } from '../hooks/useLegalDay';

export default function RulesScreen() {
  const { t, language } = useContentText();
  const content = useContent();
  const day = useLegalDay();
  const [segment, setSegment] = useState(LAW_SEGMENTS[0]);
  const [query, setQuery] = useState('');
  if (!content) return <NoCatalog />;

  const entries = query.trim()
    ? searchLaw(content, query, language)
    : lawEntries(content).filter((entry) => segmentOf(entry) === segment);
  return (
    <>
      <PinnedBar>
        <Segments
          options={LAW_SEGMENTS.map((value) => ({ value, label: t(`law.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        <SearchField label={t('law.field')} value={query} onChangeText={setQuery} />
      </PinnedBar>
      <ListPage
        data={entries.filter(({ row }) => !hasEnded(row, day))}
        restartKey={segment + query}
        renderItem={({ item }) =>
          item.table === 'infractions' ? (
            <InfractionRow infraction={item.row} standalone />
          ) : (
            <RuleRow rule={item.row} day={day} standalone />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="book-outline" title={t('law.noMatch')} hint={t('law.noMatchHint')} />
        }
      />
    </>
  );
}
