import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

import { differingFields, myVehicleSchema, toEdits, toFormFields } from '../domain/myVehicleForm';

/**
 * The form of a vehicle that another tab may be changing too. Untouched fields follow what is stored.
 * `submit(onValid)` calls it with the user's edits, and the names of those that would replace a newer value.
 */
export function useMyVehicleForm(vehicle, today) {
  const { control, formState, getValues, handleSubmit, resetField } = useForm({
    defaultValues: toFormFields(vehicle),
    resolver: valibotResolver(myVehicleSchema(today)),
  });
  // Each field as it was before the user touched it.
  const untouched = useRef(toFormFields(vehicle));

  useEffect(() => {
    const stored = toFormFields(vehicle);
    for (const name of differingFields(stored, untouched.current)) {
      if (getValues(name) !== untouched.current[name]) continue;
      untouched.current[name] = stored[name];
      resetField(name, { defaultValue: stored[name] });
    }
  }, [vehicle, getValues, resetField]);

  const submit = (onValid) =>
    handleSubmit((fields) => {
      const stored = toFormFields(vehicle);
      const edited = differingFields(getValues(), untouched.current);
      const clashing = edited.filter(
        (name) => ![untouched.current[name], fields[name]].includes(stored[name]),
      );
      onValid(toEdits(fields, edited), clashing);
    })();

  return { control, isDirty: formState.isDirty, submit };
}
