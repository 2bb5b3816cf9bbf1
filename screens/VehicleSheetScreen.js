import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ConfirmDialog,
  Notice,
  Panel,
  PillButton,
  RowGroup,
  ScrollPage,
  SectionHeader,
  TextButton,
  Wrap,
} from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { CertificateTag } from '../components/vehicle/CertificateTag';
import { IdentityWarning } from '../components/vehicle/IdentityWarning';
import { TechnicalTable } from '../components/vehicle/TechnicalTable';
import { VehiclePhoto } from '../components/vehicle/VehiclePhoto';
import { vehicleSummary } from '../components/vehicle/vehicleSummary';
import { otherNames, statusSentence, verifiedText } from '../components/vehicle/vehicleWording';
import { SourceRow } from '../components/WebLink';
import { certifiedListDate, findById } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useOpenCheck } from '../hooks/useOpenTab';
import { useShareSummary } from '../hooks/useShareSummary';
import { spacing } from '../theme';

export default function VehicleSheetScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id, warning = null } = route.params;
  const { vehicles } = useContent();
  const openCheck = useOpenCheck();
  const sharing = useShareSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  const vehicle = findById(vehicles, id);
  const listDate = certifiedListDate(vehicles);

  function openForm() {
    setIsConfirming(false);
    navigation.navigate('MyVehicleForm', { saved: { vehicleId: id } });
  }

  if (!vehicle) return <RemovedByUpdate />;
  const question = `vehicle.confirm.${vehicle.certificateNo ? 'number' : 'noNumber'}`;
  return (
    <ScrollPage>
      <IdentityWarning warning={warning} />
      <Identity vehicle={vehicle} warning={warning} listDate={listDate} />
      <PillButton
        label={t('vehicle.check')}
        icon="shield-checkmark-outline"
        onPress={() => openCheck({ vehicleId: id, warning })}
      />
      <Wrap style={styles.actions}>
        <TextButton
          label={t('vehicle.save')}
          icon="bookmark-outline"
          onPress={warning ? () => setIsConfirming(true) : openForm}
        />
        <TextButton
          label={t('vehicle.share')}
          icon="share-outline"
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(vehicleSummary(t, vehicle, { warning, listDate }))}
        />
      </Wrap>
      {sharing.isError && <Notice tone="error" text={t('vehicle.shareFailed')} />}
      <Disclaimer />
      <SectionHeader title={t('vehicle.technicalData')} />
      <TechnicalTable vehicle={vehicle} />
      <Sources vehicle={vehicle} />
      {isConfirming && (
        <ConfirmDialog
          title={t(`${question}.title`, { number: vehicle.certificateNo })}
          text={t(`${question}.text`)}
          confirmLabel={t(`${question}.yes`)}
          onConfirm={openForm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollPage>
  );
}

function Identity({ vehicle, warning, listDate }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <View style={styles.identity}>
        <VehiclePhoto photoUrl={vehicle.photoUrl} size={88} />
        <View style={styles.names}>
          <AppText variant="overline" tone="primary">
            {vehicle.brand}
          </AppText>
          <AppText variant="title" role="heading" aria-level={2}>
            {vehicle.model}
          </AppText>
        </View>
      </View>
      {otherNames(t, vehicle).map((name) => (
        <AppText key={name} variant="secondary">
          {name}
        </AppText>
      ))}
      <View>
        <AppText variant="caption" tone="muted">
          {t('vehicle.certificateNo')}
        </AppText>
        <Wrap>
          <AppText variant={vehicle.certificateNo ? 'largeCode' : 'body'} selectable>
            {vehicle.certificateNo ?? t('common.noData')}
          </AppText>
          <View style={styles.tag}>
            <CertificateTag status={vehicle.certificateStatus} warning={warning} />
          </View>
        </Wrap>
      </View>
      <AppText variant="secondary" tone="muted">
        {statusSentence(t, vehicle, listDate)}
      </AppText>
    </Panel>
  );
}

function Sources({ vehicle }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SourceRow title={t('vehicle.source')} source={vehicle.sourceRef}>
        <AppText variant="secondary">{verifiedText(t, vehicle.verifiedAt)}</AppText>
      </SourceRow>
      {vehicle.figuresSourceRef && (
        <SourceRow title={t('vehicle.figuresSource')} source={vehicle.figuresSourceRef}>
          {vehicle.figuresTrust && (
            <AppText variant="secondary">{t(`vehicle.trust.${vehicle.figuresTrust}`)}</AppText>
          )}
        </SourceRow>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  names: { flexShrink: 1 },
  tag: { maxWidth: '100%' },
  actions: { columnGap: spacing.lg, justifyContent: 'space-evenly', marginVertical: -spacing.xs, rowGap: 0 },
});
