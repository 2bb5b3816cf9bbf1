import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { fromLocalDay, toLocalDay } from '../../utils/calendar';
import { SelectField } from '../design-system';

/** An optional day, as `YYYY-MM-DD`, no later than `latest`. */
export function DateField({ label, value, latest, error, onChange }) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const picker = {
    mode: 'date',
    value: fromLocalDay(value ?? latest),
    maximumDate: fromLocalDay(latest),
    onValueChange: (_event, date) => onChange(toLocalDay(date)),
  };

  function showCalendar() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no tap on the day that is already marked, so opening the calendar selects it.
    onChange(value ?? latest);
    return setIsOpen(!isOpen || !value);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={value && t('common.date', { date: value })}
        placeholder={t('saved.chooseDate')}
        error={error}
        onPress={showCalendar}
        onClear={() => onChange(null)}
      />
      {isOpen && value && (
        <DateTimePicker {...picker} display="inline" locale={i18n.language} accentColor={colors.primary} />
      )}
    </>
  );
}
