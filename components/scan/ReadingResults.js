import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { certifiedListDate, findById, vehicleName } from '../../domain/catalog';
import { MAX_SCAN_TEXT_LENGTH } from '../../domain/scan';
import { useContent } from '../../hooks/useContent';
import { useOpenTab } from '../../hooks/useOpenTab';
import { searchScannedText } from '../../stores/searchStore';
import { Announcement, AppText, EmptyState, Notice, PillButton, SectionHeader } from '../design-system';
import { VehicleRow } from '../vehicle/VehicleRow';
import { listName } from '../vehicle/vehicleWording';
import { HighlightedText } from './HighlightedText';

function MatchRow({ match, vehicle, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { score, reason, warning, highlights } = match;
  return (
    <VehicleRow
      vehicle={vehicle}
      warning={warning}
      onPick={() => navigation.navigate('VehicleSheet', { id: vehicle.id, warning })}
    >
      <AppText variant="secondary">
        <AppText variant="label">{t('review.score', { score })}</AppText> · {t(`review.reasons.${reason}`)}
      </AppText>
      <HighlightedText text={text} highlights={highlights} />
    </VehicleRow>
  );
}

function NotFound({ searchText }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  function search() {
    searchScannedText(searchText);
    openTab('Search');
  }
  return (
    <EmptyState icon="search-outline" title={t('review.notFound')} hint={t('review.notFoundHint')}>
      <PillButton label={t('review.openSearch')} icon="search" onPress={search} />
    </EmptyState>
  );
}

export function ReadingResults({ reading }) {
  const { t } = useTranslation();
  const { vehicles } = useContent();
  const { text, confident, matches, notices, searchText } = reading;
  const list = listName(t, certifiedListDate(vehicles));
  const noticeWords = notices.map(({ code, value }) => ({
    title: t(`review.notices.${code}.title`, { value, list }),
    text: t(`review.notices.${code}.text`, { limit: MAX_SCAN_TEXT_LENGTH }),
  }));
  const best = matches[0] && vehicleName(findById(vehicles, matches[0].vehicleId));
  const outcome = t(confident ? 'review.announceSure' : 'review.announce', { count: matches.length, best });
  const identified = matches.slice(0, confident ? 1 : 0);
  const possible = matches.slice(identified.length);
  const renderMatch = (match) => (
    <MatchRow key={match.vehicleId} match={match} vehicle={findById(vehicles, match.vehicleId)} text={text} />
  );

  return (
    <>
      <Announcement message={[...noticeWords.map(({ title }) => title), outcome].join('. ')} />
      {noticeWords.map((words) => (
        <Notice key={words.title} tone="warning" {...words} />
      ))}
      {matches.length === 0 && <NotFound searchText={searchText} />}
      {confident && <SectionHeader title={t('review.identified')} />}
      {identified.map(renderMatch)}
      {possible.length > 0 && <SectionHeader title={t(confident ? 'review.similar' : 'review.possible')} />}
      {possible.map(renderMatch)}
    </>
  );
}
