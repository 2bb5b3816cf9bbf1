import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { IMMOBILISATIONS } from '../../domain/bundle/tables/infractions';
import { useContentText } from '../../hooks/useContentText';
import { radii, spacing } from '../../theme';
import { AppText } from '../design-system';

const namesOtherAmounts = ({ fineRangeText, amount, maxAmount }) =>
  fineRangeText.replace(/\D/g, '') !== `${amount}${maxAmount ?? ''}`;

const Note = ({ text }) => (
  <AppText variant="caption" tone="muted">
    {text}
  </AppText>
);

const Fact = ({ label, variant = 'label', children }) => (
  <View accessible style={styles.fact}>
    <Note text={label} />
    <AppText variant={variant}>{children}</AppText>
  </View>
);

function Amount({ label, amount, most }) {
  const { t } = useTranslation();
  return (
    <Fact label={label} variant={most ? 'section' : 'title'}>
      {t(most ? 'law.fine.euroRange' : 'law.fine.euros', { amount, most })}
    </Fact>
  );
}

/** What an infraction costs, whether the vehicle is held, and its code. Only `fineRangeText` is always there. */
export function FineFacts({ infraction }) {
  const { t, textOf } = useContentText();
  const colors = useColors();
  const { amount, maxAmount, reducedAmount, maxReducedAmount, amountReported, immobilisation, dgtCodes } =
    infraction;
  const hasAmount = amount > 0;
  const hasCodes = dgtCodes?.length > 0;
  const hasImmobilisation = IMMOBILISATIONS.includes(immobilisation);

  return (
    <View style={[styles.box, { backgroundColor: colors.tints.muted, borderColor: colors.border }]}>
      {hasAmount && (
        <View style={styles.line}>
          <Amount label={t('law.fine.amount')} amount={amount} most={maxAmount} />
          {reducedAmount > 0 && (
            <Amount label={t('law.fine.reduced')} amount={reducedAmount} most={maxReducedAmount} />
          )}
        </View>
      )}
      {hasAmount && amountReported && <Note text={t('law.fine.reportedAmount')} />}
      {(!hasAmount || namesOtherAmounts(infraction)) && (
        <Fact label={t(hasAmount ? 'law.fine.varies' : 'law.fine.amount')}>
          {textOf(infraction, 'fineRangeText')}
        </Fact>
      )}
      {(hasImmobilisation || hasCodes) && (
        <>
          <View style={[styles.line, styles.practice, { borderColor: colors.border }]}>
            {hasImmobilisation && (
              <Fact label={t('law.fine.immobilisation')}>
                {t(`law.fine.immobilisations.${immobilisation}`)}
              </Fact>
            )}
            {hasCodes && (
              <Fact label={t('law.fine.code')} variant="code">
                {dgtCodes.join('\n')}
              </Fact>
            )}
          </View>
          <Note text={t('law.fine.practice')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.field, borderWidth: 1, gap: spacing.sm, padding: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  practice: { borderTopWidth: 1, paddingTop: spacing.sm },
  fact: { maxWidth: '100%', minWidth: '50%', paddingRight: spacing.sm },
});
