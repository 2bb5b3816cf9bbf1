import { useNavigation } from '@react-navigation/native';

import { findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { useContentText } from '../../hooks/useContentText';
import { AppText, Row, RowGroup, Stack } from '../design-system';
import { VehicleSources } from '../vehicle/VehicleSources';
import { statusReason } from '../vehicle/vehicleWording';

export function AnswerReasons({ assessment }) {
  const { t, textOf } = useContentText();
  const navigation = useNavigation();
  const { rules } = useContent();
  const { subject, answer } = assessment;
  return (
    <Stack role="group" aria-label={t('answer.reasons')}>
      <RowGroup>
        <Row title={t('vehicle.fields.certificateStatus')} subtitle={statusReason(t, assessment)} />
        {answer.ruleIds
          .map((id) => findById(rules, id))
          .map((rule) => (
            <Row
              key={rule.id}
              title={textOf(rule, 'title')}
              subtitle={textOf(rule, 'gist')}
              onPress={() => navigation.push('Rule', { id: rule.id })}
            >
              <AppText variant="caption" tone="muted">
                {textOf(rule, 'legalRef')}
              </AppText>
            </Row>
          ))}
      </RowGroup>
      {subject.vehicle && <VehicleSources vehicle={subject.vehicle} />}
    </Stack>
  );
}
