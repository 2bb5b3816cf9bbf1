import { useTranslation } from 'react-i18next';

import { certifiedListDate, findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { searchScannedText } from '../../stores/searchStore';
import { useAnswerWording } from '../../hooks/useAnswerWording';
import { useAssessment } from '../../hooks/useAssessment';
import { NotListedButton } from '../answer/NotListedButton';
import { Announcement, AppText, Notice, PillButton, Row, SectionHeader, TextButton } from '../design-system';
import { DataAgeNotice } from '../updates/DataAgeNotice';
import { listName } from '../vehicle/vehicleWording';
import { ReadingMatches } from './ReadingMatches';

const WHOLE_NAME_SCORE = 90;
/** The label settles the answer, whichever model it is. */
const DECISIVE_NOTICES = ['uncertifiedLabel', 'tooFast'];

/** What to answer about, or null where several models fit or a warning says all there is to say. */
function cluesToAnswer({ confident, matches: [best, next], notices, facts }) {
  const isClear = confident || (best?.score > (next?.score ?? 0) && best.score >= WHOLE_NAME_SCORE);
  const clues = isClear ? { vehicleId: best.vehicleId, label: best.label } : { label: facts };
  const isDecisive = notices.some(({ code }) => DECISIVE_NOTICES.includes(code));
  return isDecisive || (isClear && notices.length === 0) ? clues : null;
}

function Answer({ clues }) {
  const assessment = useAssessment(clues);
  const { headline, text } = useAnswerWording(assessment);
  return <Notice tone={assessment.answer.tone} title={headline} text={text} />;
}

function NotFound() {
  const { t } = useTranslation();
  return (
    <Row standalone>
      <AppText variant="strong" role="heading" aria-level={2}>
        {t('review.notFound')}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {t('review.notFoundHint')}
      </AppText>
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
  const clues = cluesToAnswer(reading);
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
      {clues && <Answer clues={clues} />}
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
          {!clues && <NotFound />}
          <PillButton {...toSearch} />
        </>
      )}
      {!confident && <NotListedButton label={facts} />}
    </>
  );
}
