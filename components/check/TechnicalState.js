import { useTranslation } from 'react-i18next';

import { AppText, Icon, Row, TONE_ICONS } from '../design-system';
import { statusReason } from '../vehicle/vehicleWording';

/** Pass, fail or unknown. It leads to the requirements behind it. */
export function TechnicalState({ assessment, onPress }) {
  const { t } = useTranslation();
  const { subject, stateMark, counts } = assessment;
  return (
    <Row
      standalone
      leading={<Icon name={TONE_ICONS[stateMark.tone]} size={24} tone={stateMark.tone} />}
      trailing={<Icon name="arrow-down" />}
      onPress={onPress}
    >
      <AppText variant="overline" tone="muted">
        {t('check.technicalState')}
      </AppText>
      <AppText variant="label">{t(`check.verdicts.${stateMark.key}`)}</AppText>
      {subject.certificateStatus !== 'valid' && (
        <AppText variant="caption">{statusReason(t, assessment)}</AppText>
      )}
      <AppText variant="caption" tone="muted">
        {t('check.counts', counts)}
      </AppText>
    </Row>
  );
}
