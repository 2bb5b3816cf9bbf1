import { useNavigation } from '@react-navigation/native';

import { CERTIFICATE_FIELD } from '../../domain/check/requirements';
import { useContentText } from '../../hooks/useContentText';
import { AppText, Row, Wrap } from '../design-system';
import { figureText, figureWithCaveat } from '../vehicle/vehicleWording';
import { ResultTag } from './ResultTag';

function valueBesideLimit(t, vehicle, { field, rule }) {
  if (field === CERTIFICATE_FIELD) {
    return [t(`vehicle.certificateStatus.${vehicle.certificateStatus}`), vehicle.certificateNo];
  }
  const limit =
    rule.operator && t(`check.limits.${rule.operator}`, { limit: figureText(t, field, rule.value) });
  return [figureWithCaveat(t, vehicle, field), limit];
}

export function RequirementRow({ requirement, vehicle, warning }) {
  const { t, textOf } = useContentText();
  const navigation = useNavigation();
  const { rule, field, result, dependsOnType } = requirement;
  return (
    <Row
      title={rule ? textOf(rule, 'title') : t('vehicle.fields.certificateStatus')}
      onPress={rule ? () => navigation.push('Rule', { id: rule.id }) : undefined}
    >
      <Wrap>
        <ResultTag result={result} warning={field === CERTIFICATE_FIELD && warning} />
        <AppText variant="secondary" tone="muted">
          {valueBesideLimit(t, vehicle, requirement).filter(Boolean).join(' · ')}
        </AppText>
      </Wrap>
      {dependsOnType && <AppText variant="secondary">{t('check.dependsOnType')}</AppText>}
    </Row>
  );
}
