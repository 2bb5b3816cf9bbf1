import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { documentProblem, withDocument } from '../../domain/answer/scannedDocument';
import { labelFor } from '../../domain/scan';
import { useAssessment } from '../../hooks/useAssessment';
import { useCurrentCheck } from '../../hooks/useCurrentCheck';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useCheckStore } from '../../stores/checkStore';
import { Notice, PillButton } from '../design-system';

/** Takes a scanned data sheet's figures back to Check. It shows only when Check sent the user to scan one. */
export function UseInCheckButton({ reading }) {
  const awaitsDocument = useCheckStore((check) => check.awaitsDocument);
  return awaitsDocument && <DocumentOffer reading={reading} />;
}

function DocumentOffer({ reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { clues, amend, amendFailed } = useCurrentCheck();
  const subject = useAssessment(clues)?.subject;
  if (!subject) return null;

  const label = labelFor(reading, subject.vehicle?.id ?? null);
  const problem = documentProblem(subject, label);
  if (problem) return <Notice tone="warning" text={t(`answer.document.${problem}`)} />;

  function returnToCheck() {
    navigation.popTo('Home');
    openTab('Check');
  }
  return (
    <>
      <PillButton
        label={t('answer.document.use')}
        icon="shield-checkmark-outline"
        onPress={() => amend(withDocument(clues, label), returnToCheck)}
      />
      {amendFailed && <Notice tone="error" text={t('check.amendFailed')} />}
    </>
  );
}
