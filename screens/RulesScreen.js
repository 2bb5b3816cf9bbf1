import { useState } from 'react';

import {
  Announcement,
  AppText,
  EmptyState,
  PillButton,
  PinnedBar,
  SearchField,
  Segments,
} from '../components/design-system';
import { LawList } from '../components/law/LawList';
import { NoCatalog } from '../components/updates/NoCatalog';
import { hasEnded } from '../domain/check/legalDay';
import { LAW_SEGMENTS, lawEntries, segmentOf } from '../domain/law/entries';
import { lacksSubject, searchLaw } from '../domain/law/searchLaw';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';
import { useLegalDay } from '../hooks/useLegalDay';

function NothingListed({ isSearching, matchesElsewhere, onSearchAll }) {
  const { t } = useContentText();
  if (!isSearching)
    return <EmptyState icon="book-outline" title={t('law.emptyList')} hint={t('law.emptyListHint')} />;
  if (!matchesElsewhere)
    return <EmptyState icon="book-outline" title={t('law.noMatch')} hint={t('law.noMatchHint')} />;
  return (
    <EmptyState icon="book-outline" title={t('law.noMatchInList')}>
      <PillButton label={t('law.searchAll')} onPress={onSearchAll} />
    </EmptyState>
  );
}

export default function RulesScreen() {
  const { t, language } = useContentText();
  const content = useContent();
  const day = useLegalDay();
  const [lastSegment, setLastSegment] = useState(LAW_SEGMENTS[0]);
  const [query, setQuery] = useState('');
  // Typing searches all three segments. Choosing one then narrows the results to it.
  const [isNarrowed, setIsNarrowed] = useState(false);
  if (!content) return <NoCatalog />;

  const hasQuery = query.trim() !== '';
  const found = hasQuery ? searchLaw(content, query, language) : [];
  const awaitsSubject = hasQuery && found.length === 0 && lacksSubject(query);
  const isSearching = hasQuery && !awaitsSubject;
  const segment = isSearching && !isNarrowed ? null : lastSegment;
  const standing = (isSearching ? found : lawEntries(content)).filter(({ row }) => !hasEnded(row, day));
  const entries = standing.filter((entry) => !segment || segmentOf(entry) === segment);
  const count = t(segment ? 'law.resultsInList' : 'law.results', { count: entries.length });
  const summary = awaitsSubject ? t('law.addSubject') : count;

  function type(text) {
    setQuery(text);
    setIsNarrowed(false);
  }

  function choose(chosen) {
    setLastSegment(chosen);
    setIsNarrowed(true);
  }

  return (
    <>
      <PinnedBar>
        <SearchField label={t('law.field')} value={query} onChangeText={type} />
        <Segments
          options={LAW_SEGMENTS.map((value) => ({ value, label: t(`law.segments.${value}`) }))}
          value={segment}
          onChange={choose}
        />
      </PinnedBar>
      {hasQuery && <Announcement message={summary} />}
      <LawList
        entries={entries}
        grouped={!isSearching}
        showKind={segment === null || segment === 'conditions'}
        day={day}
        restartKey={`${segment}/${query}`}
        ListHeaderComponent={
          hasQuery && entries.length > 0 ? (
            <AppText variant="secondary" tone="muted">
              {summary}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <NothingListed
            isSearching={isSearching}
            matchesElsewhere={standing.length > 0}
            onSearchAll={() => setIsNarrowed(false)}
          />
        }
      />
    </>
  );
}
