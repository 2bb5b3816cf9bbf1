import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findById } from '../../domain/catalog';
import { useContent } from '../../hooks/useContent';
import { useContentText } from '../../hooks/useContentText';
import { spacing } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../design-system';
import { InfractionRow } from '../law/LawRows';
import { SourceRow } from '../WebLink';

const DETAILS = ['where', 'papers', 'cost', 'note'];

/** A step that unfolds. It has a box to tick when there is an `onToggle`. */
export function StepRow({ step, isNearLimit, isDone, onToggle }) {
  const { t, textOf } = useContentText();
  const [isOpen, setIsOpen] = useState(false);
  const title = textOf(step, 'title');
  return (
    <>
      <View style={styles.heading}>
        {onToggle && (
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            aria-label={t('steps.done', { title })}
            onPress={onToggle}
            style={styles.box}
          >
            <Icon name={isDone ? 'checkbox' : 'square-outline'} size={26} tone="primary" />
          </Touchable>
        )}
        <View style={styles.words}>
          <Row
            title={title}
            subtitle={textOf(step, 'summary')}
            trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          >
            {isNearLimit && step.nearLimitNote && (
              <AppText variant="secondary">{textOf(step, 'nearLimitNote')}</AppText>
            )}
          </Row>
        </View>
      </View>
      {isOpen && <StepDetails step={step} />}
    </>
  );
}

function StepDetails({ step }) {
  const { t, textOf } = useContentText();
  const { infractions } = useContent();
  const fines = step.infractionIds.map((id) => findById(infractions, id)).filter(Boolean);
  const heading = (name) => (
    <AppText variant="overline" tone="primary">
      {t(`steps.${name}`)}
    </AppText>
  );
  return (
    <>
      <View style={styles.details}>
        {DETAILS.filter((name) => step[name]).map((name) => (
          <View key={name}>
            {heading(name)}
            <AppText variant="secondary">{textOf(step, name)}</AppText>
          </View>
        ))}
        {fines.length > 0 && <View style={styles.finesHeading}>{heading('fine')}</View>}
      </View>
      {fines.map((infraction) => (
        <InfractionRow key={infraction.id} infraction={infraction} />
      ))}
      {step.url && <SourceRow title={t('steps.link')} source={step.url} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row' },
  box: { alignItems: 'flex-end', justifyContent: 'center' },
  words: { flex: 1 },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  finesHeading: { marginBottom: -spacing.sm },
});
