import { useTranslation } from 'react-i18next';

import { certifiedListDate, findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { searchScannedText } from '../../stores/searchStore';
import { AnswerSummary } from '../answer/AnswerSummary';
import { NotListedButton } from '../answer/NotListedButton';
import { Announcement, AppText, Notice, PillButton, Row, SectionHeader, TextButton } from '../design-system';
import { DataAgeNotice } from '../updates/DataAgeNotice';
import { listName } from '../vehicle/vehicleWording';
import { ReadingMatches } from './ReadingMatches';

/** These say enough for an answer, even where no model is found. */
const ANSWERED_NOTICES = ['uncertifiedLabel', 'tooFast'];

function NotFound({ reading: { notices, facts } }) {
  const { t } = useTranslation();
  return (
    <Row standalone>
      {notices.some(({ code }) => ANSWERED_NOTICES.includes(code)) ? (
        <AnswerSummary clues={{ label: facts }} />
      ) : (
        <>
          <AppText variant="strong" role="heading" aria-level={2}>
            {t('review.notFound')}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {t('review.notFoundHint')}
          </AppText>
        </>
      )}
    </Row>
  );
}

/** Warnings, matches and the ways onward. Under a field that `isTyped` in, there is no room for a heading. */
export function ReadingResults({ reading, isTyped }) {
  const { t } = useTranslation();
  const { vehicles } = useContent();
  const namesOf = useVehicleNames();
  const openTab = useOpenTab();
  const { confident, matches, notices, facts, searchText } = reading;
  const isFound = matches.length > 0;

  const list = listName(t, certifiedListDate(vehicles));
  const warnings = notices.map(({ code, value }) => ({
    title: t(`review.notices.${code}.title`, { value, list }),
    text: t(`review.notices.${code}.text`, { value }),
  }));
  const best = isFound && namesOf(findById(vehicles, matches[0].vehicleId)).title;
  const outcome = t(confident ? 'review.announceSure' : 'review.announce', { count: matches.length, best });

  function search() {
    searchScannedText(searchText);
    openTab('Search');
  }
  const toSearch = { label: t('review.openSearch'), icon: 'search', onPress: search };
  return (
    <>
      <Announcement message={[...warnings.map(({ title }) => title), outcome].join('. ')} />
      {warnings.map((words) => (
        <Notice key={words.title} tone="warning" {...words} />
      ))}
      <DataAgeNotice />
      {isFound && !isTyped && (
        <SectionHeader title={t(confident ? 'review.identified' : 'review.possible')} />
      )}
      {isFound ? (
        <ReadingMatches reading={reading}>
          <TextButton {...toSearch} />
        </ReadingMatches>
      ) : (
        <>
          <NotFound reading={reading} />
          <PillButton {...toSearch} />
        </>
      )}
      {!confident && <NotListedButton label={facts} />}
    </>
  );
}
