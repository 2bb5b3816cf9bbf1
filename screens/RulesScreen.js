import { useMemo, useState } from 'react';

import { EmptyState, ListPage, PinnedBar, SearchField, Segments } from '../components/design-system';
import { InfractionRow, RuleRow } from '../components/law/LawRows';
import { NoCatalog } from '../components/updates/NoCatalog';
import { LAW_SEGMENTS, searchLaw } from '../domain/search/searchLaw';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';
import { useLegalDay } from '../hooks/useLegalDay';

export default function RulesScreen() {
  const { t, language } = useContentText();
  const content = useContent();
  const day = useLegalDay();
  const [segment, setSegment] = useState(LAW_SEGMENTS[0]);
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => content && searchLaw(content, { segment, query, language, day }),
    [content, segment, query, language, day],
  );

  if (!content) return <NoCatalog />;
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
        data={rows}
        restartKey={rows}
        renderItem={({ item }) =>
          segment === 'infractions' ? (
            <InfractionRow infraction={item} standalone />
          ) : (
            <RuleRow rule={item} day={day} standalone />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="book-outline" title={t('law.noMatch')} hint={t('law.noMatchHint')} />
        }
      />
    </>
  );
}
