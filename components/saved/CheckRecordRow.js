import { useTranslation } from 'react-i18next';

import { municipalityDisplayName } from '../../domain/municipalityNames';
import { AppText, Row, StatusTag, Wrap } from '../design-system';

const STATE_TONES = { pass: 'success', passIfSameModel: 'warning', fail: 'error', unknown: 'muted' };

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
      {answer && (
        <AppText variant="label" tone={answer.tone}>
          {answer.headlines[i18n.language]}
        </AppText>
      )}
      <Wrap>
        <StatusTag tone={STATE_TONES[state]} label={t(`history.states.${state}`)} />
        <AppText variant="caption" tone="muted">
          {t('history.counts', resultSummary)}
        </AppText>
      </Wrap>
      <Wrap>
        <AppText variant="caption" tone="muted">
          {whenAndWhere.filter(Boolean).join(' · ')}
        </AppText>
        {isVehicleRemoved && (
          <StatusTag tone="muted" icon="trash-outline" label={t('history.vehicleRemoved')} />
        )}
      </Wrap>
    </Row>
  );
}
