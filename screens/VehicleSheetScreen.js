import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '../components/answer/AnswerCard';
import { SaveAndShare } from '../components/answer/SaveAndShare';
import {
  AppText,
  DetailRow,
  PillButton,
  RowGroup,
  ScrollPage,
  SectionHeader,
  Wrap,
} from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { CertificateTag } from '../components/vehicle/CertificateTag';
import { TechnicalTable } from '../components/vehicle/TechnicalTable';
import { VehiclePhoto } from '../components/vehicle/VehiclePhoto';
import { VehicleSources } from '../components/vehicle/VehicleSources';
import { labelText } from '../components/vehicle/vehicleWording';
import { useAssessment } from '../hooks/useAssessment';
import { useOpenCheck } from '../hooks/useOpenTab';
import { useVehicleNames } from '../hooks/useVehicleNames';
import { spacing } from '../theme';

/** `label` is what a scan read of the unit, when the user came from one. */
export default function VehicleSheetScreen({ route, navigation }) {
  const { t } = useTranslation();
  const openCheck = useOpenCheck();
  const { id, label } = route.params;
  const clues = label ? { vehicleId: id, label } : { vehicleId: id };
  const assessment = useAssessment(clues);
  const vehicle = assessment?.subject.vehicle;

  if (vehicle?.id !== id) return <RemovedByUpdate />;
  return (
    <ScrollPage>
      <Heading vehicle={vehicle} label={label} />
      <AnswerCard
        assessment={assessment}
        onReply={(changes) => openCheck({ ...clues, ...changes })}
        onAsk={(fields) => navigation.navigate('Questions', { clues, fields })}
      />
      <PillButton
        label={t('vehicle.check')}
        icon="shield-checkmark-outline"
        onPress={() => openCheck(clues)}
      />
      <SaveAndShare clues={clues} assessment={assessment} />
      <Disclaimer />
      <SectionHeader title={t('vehicle.identification')} />
      <Identification vehicle={vehicle} label={label} />
      <SectionHeader title={t('vehicle.technicalData')} />
      {assessment.answer.code === 'doubtful' && (
        <AppText variant="secondary" tone="muted">
          {t('vehicle.figuresInDoubt')}
        </AppText>
      )}
      <TechnicalTable subject={assessment.subject} />
      <VehicleSources vehicle={vehicle} />
    </ScrollPage>
  );
}

function Heading({ vehicle, label }) {
  const { title, subtitle } = useVehicleNames()(vehicle);
  const number = label?.plateNumber ?? vehicle.certificateNo;
  return (
    <View style={styles.heading}>
      <VehiclePhoto photoUrl={vehicle.photoUrl} size={80} />
      <View style={styles.names}>
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" tone="muted">
            {subtitle}
          </AppText>
        )}
        <Wrap>
          {number && (
            <AppText variant="largeCode" selectable>
              {number}
            </AppText>
          )}
          <View style={styles.tag}>
            <CertificateTag vehicle={vehicle} label={label} />
          </View>
        </Wrap>
      </View>
    </View>
  );
}

/** The model as the catalog spells it, which is how its plate and DGT's list do. */
function Identification({ vehicle, label }) {
  const { t } = useTranslation();
  const details = Object.entries({
    onTheLabel: label && labelText(t, label),
    brand: vehicle.brand,
    model: vehicle.model,
    version: vehicle.version,
    modelNumber: vehicle.certificateNo ?? t('common.noData'),
  });
  return (
    <RowGroup>
      {details
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow key={name} label={t(`vehicle.${name}`)} value={value} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
  tag: { maxWidth: '100%' },
});
