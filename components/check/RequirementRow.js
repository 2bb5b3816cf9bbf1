import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CERTIFICATE_FIELD } from '../../domain/check/chooseRules';
import { useContentText } from '../../hooks/useContentText';
import { spacing } from '../../theme';
import { AppText, Row, StatusTag, Touchable, Wrap } from '../design-system';
import { factText, figureText } from '../vehicle/vehicleWording';

function valueText(t, { subject, badge, answer }, field) {
  if (field !== CERTIFICATE_FIELD) return field && factText(t, subject, field);
  const number = subject.certainty === 'noNumber' ? subject.plateNumber : answer.values.number;
  return [t(`vehicle.certificateStatus.${badge.key}`), number].filter(Boolean).join(' · ');
}

const limitText = (t, { field, rule }) =>
  field && rule?.operator && t(`check.limits.${rule.operator}`, { limit: figureText(t, field, rule.value) });

export function RequirementRow({ requirement, assessment }) {
  const { t, textOf } = useContentText();
  const navigation = useNavigation();
  const { rule, field, mark, caveat } = requirement;
  const title = rule ? textOf(rule, 'title') : t('vehicle.fields.certificateStatus');
  const value = valueText(t, assessment, field);
  const tag = <StatusTag tone={mark.tone} label={t(`check.results.${mark.key}`)} />;
  const openRule = rule ? () => navigation.push('Rule', { id: rule.id }) : undefined;

  if (mark.key === 'pass') {
    const Container = rule ? Touchable : View;
    return (
      <Container onPress={openRule} style={styles.compact}>
        <AppText variant="secondary" style={styles.words}>
          {title}
          <AppText variant="caption" tone="muted">{`\n${value}`}</AppText>
        </AppText>
        <View>{tag}</View>
      </Container>
    );
  }
  return (
    <Row title={title} onPress={openRule}>
      <Wrap>
        {tag}
        <AppText variant="secondary" tone="muted">
          {[value, limitText(t, requirement)].filter(Boolean).join(' · ')}
        </AppText>
      </Wrap>
      {caveat && <AppText variant="secondary">{t(`check.caveats.${caveat}`)}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
});
