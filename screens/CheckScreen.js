import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerCard } from '../components/answer/AnswerCard';
import { NotListedButton } from '../components/answer/NotListedButton';
import { SaveAndShare } from '../components/answer/SaveAndShare';
import { NationalSections } from '../components/check/NationalSections';
import { StepsSection } from '../components/check/StepsSection';
import { TechnicalState } from '../components/check/TechnicalState';
import { UnitFacts } from '../components/check/UnitFacts';
import { VehicleChoice } from '../components/check/VehicleChoice';
import { EmptyState, Notice, ScrollPage, Stack } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { MunicipalSection } from '../components/place/MunicipalSection';
import { PlaceChoice } from '../components/place/PlaceChoice';
import { NoCatalog } from '../components/updates/NoCatalog';
import { useAssessment } from '../hooks/useAssessment';
import { useRecordCheck } from '../hooks/useCheckHistory';
import { useContent } from '../hooks/useContent';
import { useCurrentCheck } from '../hooks/useCurrentCheck';
import { useCheckStore } from '../stores/checkStore';
import { usePlaceStore } from '../stores/placeStore';

export default function CheckScreen({ navigation }) {
  const { t } = useTranslation();
  const content = useContent();
  const { clues, saved, amend, amendFailed } = useCurrentCheck();
  const assessment = useAssessment(clues);
  const choiceCount = useCheckStore((check) => check.choiceCount);
  const hasPlace = usePlaceStore(({ place }) => place !== null);
  // A new choice draws its first screen, and only then what lies below it.
  const showsDetails = useDeferredValue(choiceCount, null) === choiceCount;
  const page = useRef(null);
  const top = useRef(null);
  const requirements = useRef(null);
  const municipal = useRef(null);

  const [jump, setJump] = useState(null);
  const scrollTo = (section) => setJump({ section, choiceCount });

  // A quick tap can ask for a section before it has been drawn.
  useEffect(() => {
    if (!showsDetails || jump?.choiceCount !== choiceCount) return;
    jump.section.current?.measureLayout(top.current, (_x, y) => page.current?.scrollTo({ y }));
  }, [jump, choiceCount, showsDetails]);

  if (!content) return <NoCatalog />;
  return (
    <ScrollPage ref={page} restartKey={JSON.stringify([choiceCount, clues])}>
      <Stack ref={top} collapsable={false}>
        <VehicleChoice clues={clues} />
        {assessment && (
          <Stack key={choiceCount} role="group" aria-label={t('check.sections.result')}>
            <AnswerCard
              assessment={assessment}
              hasReplied={Object.keys(clues.given ?? {}).length > 0}
              onReply={(changes) => amend({ ...changes, given: { ...clues.given, ...changes.given } })}
              onAsk={(fields) => navigation.navigate('Questions', { fields })}
            />
            <TechnicalState assessment={assessment} onPress={() => scrollTo(requirements)} />
          </Stack>
        )}
        <PlaceChoice onShowRules={() => scrollTo(municipal)} />
        <HistoryEntry clues={clues} assessment={assessment} />
        {amendFailed && <Notice tone="error" text={t('check.amendFailed')} />}
        {assessment ? (
          <>
            <StepsSection
              assessment={assessment}
              doneSteps={saved?.doneSteps ?? null}
              onChange={(doneSteps) => amend({ doneSteps })}
            />
            <SaveAndShare clues={clues} assessment={assessment} />
            <Disclaimer />
          </>
        ) : (
          <NothingChosen />
        )}
        {assessment && showsDetails && (
          <>
            <UnitFacts clues={clues} assessment={assessment} />
            <NationalSections assessment={assessment} requirementsRef={requirements} />
          </>
        )}
        {(assessment ? showsDetails : hasPlace) && (
          <View ref={municipal} collapsable={false}>
            <MunicipalSection />
          </View>
        )}
      </Stack>
    </ScrollPage>
  );
}

/** A component of its own, so that the progress of its write redraws nothing else. */
function HistoryEntry({ clues, assessment }) {
  const { t } = useTranslation();
  return useRecordCheck(clues, assessment).failed && <Notice tone="error" text={t('check.recordFailed')} />;
}

function NothingChosen() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="shield-checkmark-outline" title={t('check.emptyTitle')} hint={t('check.emptyHint')}>
      <NotListedButton />
    </EmptyState>
  );
}
