import { valibotResolver } from '@hookform/resolvers/valibot';
import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, PillButton, ScrollPage } from '../components/design-system';
import { MyVehicleFields } from '../components/saved/MyVehicleFields';
import { myVehicleSchema, toFormFields } from '../domain/myVehicleForm';
import { useDeleteMyVehicle, useSaveMyVehicle } from '../hooks/useMyVehicles';
import { useOpenCheck } from '../hooks/useOpenTab';
import { toLocalDay } from '../utils/calendar';

/** `saved` is the vehicle to edit, or the fields that a new one starts with. */
export default function MyVehicleFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { saved } = route.params;
  const [id] = useState(() => saved.id ?? randomUUID());
  const [today] = useState(() => toLocalDay(new Date()));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toFormFields(saved),
    resolver: valibotResolver(myVehicleSchema(today)),
  });
  const openCheck = useOpenCheck();
  const saving = useSaveMyVehicle();
  const deleting = useDeleteMyVehicle();
  const [question, setQuestion] = useState(null);
  const isDone = saving.isSuccess || deleting.isSuccess;

  usePreventRemove(formState.isDirty && !isDone, ({ data }) =>
    setQuestion({ name: 'discard', proceed: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (isDone) navigation.popTo('MyVehicles');
  }, [isDone, navigation]);

  function confirm() {
    setQuestion(null);
    question.proceed();
  }

  return (
    <ScrollPage>
      <MyVehicleFields control={control} today={today} />
      {(saving.isError || deleting.isError) && <Notice tone="error" text={t('saved.writeFailed')} />}
      <PillButton
        label={t('saved.save')}
        busy={saving.isPending}
        onPress={handleSubmit((fields) => saving.mutate({ id, ...fields }))}
      />
      {saved.id && !formState.isDirty && (
        <PillButton
          label={t('vehicle.check')}
          variant="outline"
          onPress={() => openCheck({ myVehicleId: id })}
        />
      )}
      {saved.id && (
        <PillButton
          label={t('saved.deleteVehicle')}
          icon="trash-outline"
          variant="plain"
          tone="error"
          onPress={() => setQuestion({ name: 'delete', proceed: () => deleting.mutate(id) })}
        />
      )}
      {question && (
        <ConfirmDialog
          destructive
          title={t(`saved.${question.name}.title`, { nickname: saved.nickname })}
          text={t(`saved.${question.name}.text`)}
          confirmLabel={t(`saved.${question.name}.yes`)}
          onConfirm={confirm}
          onCancel={() => setQuestion(null)}
        />
      )}
    </ScrollPage>
  );
}
