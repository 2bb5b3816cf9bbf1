import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useAnswerWording } from '../../hooks/useAnswerWording';
import { useContentText } from '../../hooks/useContentText';
import { useDataAge } from '../../hooks/useDataAge';
import { useShareSummary } from '../../hooks/useShareSummary';
import { useSourceName } from '../../hooks/useSourceName';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { spacing } from '../../theme';
import { Notice, RowGroup, TextButton, Wrap } from '../design-system';
import { vehicleSummary } from '../vehicle/vehicleSummary';

export function SaveAndShare({ clues, assessment }) {
  const { t, language } = useContentText();
  const navigation = useNavigation();
  const sharing = useShareSummary();
  const wording = useAnswerWording(assessment);
  const dataAge = useDataAge();
  const namesOf = useVehicleNames();
  const sourceName = useSourceName();

  function share() {
    const { vehicle } = assessment.subject;
    const names = vehicle && namesOf(vehicle);
    const { label } = clues;
    sharing.mutate(vehicleSummary(assessment, { t, language, wording, names, label, dataAge, sourceName }));
  }
  return (
    <>
      <RowGroup>
        <Wrap style={styles.actions}>
          {!clues.myVehicleId && (
            <TextButton
              label={t('vehicle.save')}
              icon="bookmark-outline"
              style={styles.action}
              onPress={() => navigation.navigate('MyVehicleForm', { clues })}
            />
          )}
          <TextButton
            label={t('vehicle.share')}
            icon="share-outline"
            style={styles.action}
            disabled={sharing.isPending}
            onPress={share}
          />
        </Wrap>
      </RowGroup>
      {sharing.isError && <Notice tone="error" text={t('vehicle.shareFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, rowGap: 0 },
  action: { flexBasis: 120, flexGrow: 1 },
});
