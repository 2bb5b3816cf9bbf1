import { StyleSheet, View } from 'react-native';

import { CERTIFICATE_FIELD } from '../../domain/check/requirements';
import { useContentText } from '../../hooks/useContentText';
import { spacing } from '../../theme';
import { Announcement, AppText, Icon, Panel, Stack, TONE_ICONS } from '../design-system';
import { Disclaimer } from '../Disclaimer';
import { MarkdownText } from '../MarkdownText';
import { IdentityWarning } from '../vehicle/IdentityWarning';
import { figureCaveat, statusSentence } from '../vehicle/vehicleWording';
import { verdictLook } from './ResultTag';

export function Verdict({ check, listDate }) {
  const { t, textOf } = useContentText();
  const { vehicle, warning, state, counts, requirements, certificateReasons } = check;
  const { key, tone } = verdictLook(state, warning);
  const headline = t(`check.verdicts.${key}`);
  const tally = t('check.counts', counts);
  const failedFigures = requirements
    .filter(({ field, result }) => result === 'fail' && field !== CERTIFICATE_FIELD)
    .map(({ rule }) => textOf(rule, 'title'));
  const restsOnUnofficial = requirements.some(({ field }) => figureCaveat(vehicle, field) === 'unofficial');

  return (
    <Stack>
      <IdentityWarning warning={warning} />
      <Panel tone={tone} role="group" aria-label={t('check.sections.result')}>
        <Announcement message={t('check.announcement', { headline, tally })} />
        <View style={styles.headline}>
          <Icon name={TONE_ICONS[tone]} size={40} tone={tone} />
          <AppText variant="section" role="heading" aria-level={2} style={styles.words}>
            {headline}
          </AppText>
        </View>
        <AppText variant="tag">{tally}</AppText>
        <AppText>{statusSentence(t, vehicle, listDate)}</AppText>
        {failedFigures.length > 0 && (
          <AppText>{t('check.notMet', { titles: failedFigures.join('; ') })}</AppText>
        )}
        {state !== 'fail' && <AppText variant="secondary">{t(`check.meanings.${state}`)}</AppText>}
        {restsOnUnofficial && <AppText variant="secondary">{t('check.unofficialFigures')}</AppText>}
        {vehicle.certificateStatus === 'unknown' && certificateReasons.length > 0 && (
          <AppText>{t('check.ifNoCertificate')}</AppText>
        )}
        {certificateReasons.map((rule) => (
          <View key={rule.id}>
            <AppText variant="strong">{textOf(rule, 'title')}</AppText>
            <MarkdownText text={textOf(rule, 'body')} />
          </View>
        ))}
      </Panel>
      <Disclaimer />
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
