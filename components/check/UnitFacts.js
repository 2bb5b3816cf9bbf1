import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { setAwaitsDocument } from '../../stores/checkStore';
import { DetailRow, Icon, Row, RowGroup } from '../design-system';
import { factNote, figureText, knownFacts, labelText } from '../vehicle/vehicleWording';
import { CheckSection } from './CheckSection';

const stopAwaitingDocument = () => void setAwaitsDocument(false);

/** What the user has told or shown us of their unit, and the two ways to add to it. */
export function UnitFacts({ clues, assessment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subject, answer } = assessment;
  const { label, given } = clues;
  const onTheLabel = label ? labelText(t, label) : '';
  const ownFacts = knownFacts(subject).filter((name) => subject.facts[name].source !== 'catalog');

  useFocusEffect(stopAwaitingDocument);

  function scanDataSheet() {
    setAwaitsDocument(true);
    navigation.navigate('Scan', { screen: 'Home', params: { target: 'document' }, pop: true });
  }

  return (
    <CheckSection name="facts" rows={[]}>
      <RowGroup>
        {onTheLabel !== '' && <DetailRow label={t('vehicle.onTheLabel')} value={onTheLabel} />}
        {given?.plateNumber && (
          <DetailRow label={t('vehicle.unitNumber')} value={subject.plateNumber ?? t('check.noNumber')} />
        )}
        {ownFacts.map((name) => (
          <DetailRow
            key={name}
            label={t(`vehicle.fields.${name}`, answer.values)}
            value={figureText(t, name, subject.facts[name].value)}
            note={factNote(t, subject, name)}
          />
        ))}
        <Row
          leading={<Icon name="create-outline" tone="primary" />}
          title={t('check.giveFacts')}
          onPress={() => navigation.navigate('Questions', {})}
        />
        <Row
          leading={<Icon name="scan-outline" tone="primary" />}
          title={t('check.scanDataSheet')}
          onPress={scanDataSheet}
        />
      </RowGroup>
    </CheckSection>
  );
}
