import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findById, vehicleName } from '../../domain/catalog';
import { numberDiffers } from '../../domain/check/subject';
import { MAX_NICKNAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/myVehicleForm';
import { useContent } from '../../hooks/useContent';
import { SelectField, TextField } from '../design-system';
import { IdentityWarning } from '../vehicle/IdentityWarning';
import { VehiclePicker } from '../vehicle/VehiclePicker';
import { DateField } from './DateField';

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

function IdentityFields({ control }) {
  const { t } = useTranslation();
  const content = useContent();
  const { label, value, onChange } = useFormField(control, 'vehicleId');
  const typedNumber = useWatch({ control, name: 'manualCertificateNo' }).trim();
  const [isPicking, setIsPicking] = useState(false);
  const linked = content && findById(content.vehicles, value);

  function link(vehicle) {
    onChange(vehicle.id);
    setIsPicking(false);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="link-outline"
        value={linked && [vehicleName(linked), linked.certificateNo].filter(Boolean).join(' · ')}
        placeholder={t('saved.chooseModel')}
        hint={content ? null : t('updates.noCatalog')}
        onPress={() => setIsPicking(Boolean(content))}
        onClear={() => onChange(null)}
      />
      <FormTextField
        control={control}
        name="manualCertificateNo"
        hint={t('saved.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
      />
      {numberDiffers(typedNumber, linked) && <IdentityWarning warning="savedNumberDiffers" />}
      {isPicking && (
        <VehiclePicker vehicles={content.vehicles} onPick={link} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

export function MyVehicleFields({ control, today }) {
  const { t } = useTranslation();
  const purchaseDate = useFormField(control, 'purchaseDate');
  return (
    <>
      <FormTextField control={control} name="nickname" hint={t('saved.nicknameHint')} />
      <IdentityFields control={control} />
      <DateField {...purchaseDate} latest={today} />
      <FormTextField control={control} name="notes" multiline />
    </>
  );
}
