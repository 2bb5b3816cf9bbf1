import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { withEdits } from '../../domain/savedVehicle';
import { useMyVehicleForm } from '../../hooks/useMyVehicleForm';
import {
  useCatalogVehicles,
  useDeleteMyVehicle,
  useSaveMyVehicle,
  useUpdateMyVehicle,
} from '../../hooks/useMyVehicles';
import { useOpenCheck } from '../../hooks/useOpenTab';
import { useSavedNames } from '../../hooks/useSavedNames';
import { toLocalDay } from '../../utils/calendar';
import { ConfirmDialog, EmptyState, Notice, PillButton, ScrollPage } from '../design-system';
import { MyVehicleFields } from './MyVehicleFields';

/** Edits a saved `vehicle`, or adds it if it has no id or `isDeleted`. */
export function MyVehicleForm({ vehicle, isDeleted = false, onAdded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCheck = useOpenCheck();
  const vehicles = useCatalogVehicles();
  const [newId] = useState(randomUUID);
  const [today] = useState(() => toLocalDay(new Date()));
  const [question, setQuestion] = useState(null);
  const { control, isDirty, submit } = useMyVehicleForm(vehicle, today);
  const adding = useSaveMyVehicle();
  const updating = useUpdateMyVehicle();
  const deleting = useDeleteMyVehicle();

  const writes = [adding, updating, deleting];
  const isDone = writes.some((write) => write.isSuccess);
  const isDeletedElsewhere = isDeleted && !deleting.isPending && !deleting.isSuccess;
  const isNew = !vehicle.id || isDeletedElsewhere;

  usePreventRemove(isDirty && !isDone, ({ data }) =>
    setQuestion({ name: 'discard', proceed: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (isDone) navigation.popTo('MyVehicles');
  }, [isDone, navigation]);

  const add = (edits) =>
    adding.mutate(
      { ...withEdits(vehicle, edits, vehicles), id: newId },
      { onSuccess: () => onAdded?.(newId) },
    );

  function save(edits, clashing) {
    const update = () => updating.mutate({ id: vehicle.id, ...edits });
    if (isNew) add(edits);
    else if (clashing.length > 0) setQuestion({ name: 'replace', clashing, proceed: update });
    else update();
  }

  if (isDeletedElsewhere && !isDirty) return <VehicleDeleted />;
  return (
    <ScrollPage>
      <MyVehicleFields control={control} vehicle={vehicle} today={today} />
      {isDeletedElsewhere && (
        <Notice tone="warning" title={t('saved.deleted.title')} text={t('saved.deleted.text')} />
      )}
      {writes.some((write) => write.isError) && <Notice tone="error" text={t('saved.writeFailed')} />}
      <PillButton
        label={t(isDeletedElsewhere ? 'saved.saveAsNew' : 'saved.save')}
        busy={adding.isPending || updating.isPending || isDone}
        onPress={() => submit(save)}
      />
      {!isNew && !isDirty && (
        <PillButton
          label={t('vehicle.check')}
          variant="outline"
          onPress={() => openCheck({ myVehicleId: vehicle.id })}
        />
      )}
      {!isNew && (
        <PillButton
          label={t('saved.deleteVehicle')}
          icon="trash-outline"
          variant="plain"
          tone="error"
          onPress={() => setQuestion({ name: 'delete', proceed: () => deleting.mutate(vehicle.id) })}
        />
      )}
      {question && <Question {...question} vehicle={vehicle} onClose={() => setQuestion(null)} />}
    </ScrollPage>
  );
}

function Question({ name, clashing = [], proceed, vehicle, onClose }) {
  const { t } = useTranslation();
  const namesOf = useSavedNames();
  const stored = {
    ...vehicle,
    vehicleId: vehicle.vehicleId && namesOf(vehicle).model,
    purchaseDate: vehicle.purchaseDate && t('common.date', { date: vehicle.purchaseDate }),
  };
  const newer = clashing
    .map((field) => `${t(`saved.fields.${field}`)}: ${stored[field] || t('saved.replace.blank')}`)
    .join('\n');

  function confirm() {
    onClose();
    proceed();
  }

  return (
    <ConfirmDialog
      destructive
      title={t(`saved.${name}.title`, { nickname: vehicle.nickname })}
      text={t(`saved.${name}.text`, { newer })}
      confirmLabel={t(`saved.${name}.yes`)}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

export function VehicleDeleted() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollPage>
      <EmptyState icon="trash-outline" title={t('saved.deleted.title')}>
        <PillButton label={t('saved.deleted.back')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollPage>
  );
}
