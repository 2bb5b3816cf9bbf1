import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { resultMark } from '../../domain/answer/tones';
import { municipalityDisplayName } from '../../domain/municipalityNames';
import { spacing } from '../../theme';
import { AnswerWords } from '../answer/AnswerSummary';
import { AppText, Row, StatusTag, Wrap } from '../design-system';

export function CheckRecordRow({ record }) {
  const { t, i18n } = useTranslation();
  const { shown, townName, resultSummary, createdAt, isVehicleRemoved } = record;
  const { nickname, model, number, answer, state } = shown;
  const [title, ...otherNames] = [nickname, model, number].filter(Boolean);
  const whenAndWhere = [
    t('common.moment', { date: createdAt }),
    townName && municipalityDisplayName(townName),
  ];
  return (
    <Row
      standalone
      accessible
      title={title ?? t(isVehicleRemoved ? 'history.unnamed' : 'saved.unlisted')}
      subtitle={otherNames.join(' · ') || null}
    >
      {answer && <AnswerWords tone={answer.tone} {...answer.wording[i18n.language]} />}
      <Wrap style={styles.apart}>
        <AppText variant="caption">{t('check.sections.requirements')}</AppText>
        <StatusTag tone={resultMark(state).tone} label={t(`check.results.${state}`)} />
      </Wrap>
      <AppText variant="caption" tone="muted">
        {t('check.counts', resultSummary)}
      </AppText>
      <Wrap style={styles.apart}>
        <AppText variant="caption">{whenAndWhere.filter(Boolean).join(' · ')}</AppText>
        {isVehicleRemoved && (
          <StatusTag tone="muted" icon="trash-outline" label={t('history.vehicleRemoved')} />
        )}
      </Wrap>
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: spacing.xs },
});
