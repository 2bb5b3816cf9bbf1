import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NO_NUMBER } from '../../domain/answer/identity';
import { findById } from '../../domain/catalog';
import { MAX_NICKNAME_LENGTH, MAX_NOTES_LENGTH, typedNumberDiffers } from '../../domain/myVehicleForm';
import { useCatalogVehicles } from '../../hooks/useMyVehicles';
import { useVehicleNames } from '../../hooks/useVehicleNames';
import { Notice, SelectField, TextField } from '../design-system';
import { VehiclePicker } from '../vehicle/VehiclePicker';
import { DateField } from './DateField';
import { ScannedFacts } from './ScannedFacts';

const LIMITS = { nicknameLimit: MAX_NICKNAME_LENGTH, notesLimit: MAX_NOTES_LENGTH };

function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t(`saved.errors.${fieldState.error.message}`, LIMITS);
  return {
    label: t(`saved.fields.${name}`),
    value: field.value,
    onChange: field.onChange,
    ref: field.ref,
    error,
  };
}

function FormTextField({ control, name, ...inputProps }) {
  const { onChange, ...field } = useFormField(control, name);
  return <TextField {...field} onChangeText={onChange} {...inputProps} />;
}

/** `lastSeen` names the linked model once an update has removed it. */
function ModelField({ control, lastSeen }) {
  const { t } = useTranslation();
  const vehicles = useCatalogVehicles();
  const namesOf = useVehicleNames();
  const { label, value: id, onChange } = useFormField(control, 'vehicleId');
  const [isPicking, setIsPicking] = useState(false);
  const hasCatalog = vehicles.length > 0;
  const listed = findById(vehicles, id);
  const model = listed ?? (lastSeen?.id === id && lastSeen.model ? lastSeen : null);
  const name = model
    ? [namesOf(model).title, model.certificateNo].filter(Boolean).join(' · ')
    : t('saved.unnamedModel');

  function link(vehicle) {
    onChange(vehicle.id);
    setIsPicking(false);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="link-outline"
        value={id && name}
        placeholder={t('saved.chooseModel')}
        hint={hasCatalog ? id && !listed && t('saved.modelRemoved') : t('updates.noCatalog')}
        onPress={() => setIsPicking(hasCatalog)}
        onClear={() => onChange(null)}
      />
      {isPicking && <VehiclePicker onPick={link} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function NumberWarning({ control }) {
  const { t } = useTranslation();
  const vehicles = useCatalogVehicles();
  const [vehicleId, typed] = useWatch({ control, name: ['vehicleId', 'manualCertificateNo'] });
  if (!typedNumberDiffers(typed, findById(vehicles, vehicleId))) return null;
  return (
    <Notice tone="warning" title={t('saved.numberDiffers.title')} text={t('saved.numberDiffers.text')} />
  );
}

function ScanField({ control, label }) {
  const { field } = useController({ control, name: 'keepsScan' });
  const [vehicleId, typed] = useWatch({ control, name: ['vehicleId', 'manualCertificateNo'] });
  if (!label || !field.value) return null;
  const needsNumber = vehicleId !== null && typed === '' && label.identity !== 'confirmed';
  return <ScannedFacts label={label} needsNumber={needsNumber} onForget={() => field.onChange(false)} />;
}

export function MyVehicleFields({ control, vehicle, today }) {
  const { t } = useTranslation();
  const purchaseDate = useFormField(control, 'purchaseDate');
  return (
    <>
      <FormTextField control={control} name="nickname" hint={t('saved.nicknameHint')} />
      <ModelField control={control} lastSeen={vehicle.seenEntries.byLink} />
      <FormTextField
        control={control}
        name="manualCertificateNo"
        hint={t(vehicle.given.plateNumber === NO_NUMBER ? 'saved.noNumberHint' : 'saved.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberWarning control={control} />
      <ScanField control={control} label={vehicle.label} />
      <DateField {...purchaseDate} latest={today} />
      <FormTextField control={control} name="notes" multiline />
    </>
  );
}
