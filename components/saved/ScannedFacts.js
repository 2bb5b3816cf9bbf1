import { useTranslation } from 'react-i18next';

import { AppText, Notice, TextButton } from '../design-system';
import { figureText, labelText } from '../vehicle/vehicleWording';

const FIGURES = ['maxSpeedKmh', 'massKg', 'powerW'];

/** What a scan read of a saved vehicle. `needsNumber` asks for the number that would confirm its model. */
export function ScannedFacts({ label, needsNumber, onForget }) {
  const { t } = useTranslation();
  const facts = [
    labelText(t, label),
    ...FIGURES.map((field) => label[field] && figureText(t, field, label[field])),
    label.year,
  ];
  return (
    <Notice
      tone={needsNumber ? 'warning' : 'muted'}
      icon="scan-outline"
      title={t('saved.scan.title')}
      text={facts.filter(Boolean).join(' · ') || null}
    >
      {needsNumber && <AppText variant="secondary">{t('saved.scan.unconfirmed')}</AppText>}
      <TextButton label={t('saved.scan.forget')} onPress={onForget} />
    </Notice>
  );
}
