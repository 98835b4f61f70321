import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDevice } from '../../../providers/DeviceProvider';
import { Field, useFieldError } from './Field';
import { PickerButton } from './PickerButton';

/** The field's value is `YYYY-MM-DD`. `minimumDate` and `maximumDate` are Dates. */
export function DateField({ form, name, label, hint, minimumDate, maximumDate }) {
  const { i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { CalendarView } = useDevice().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const { value } = form.getFieldMeta(name);
  const error = useFieldError(form, name);

  function selectDate(date) {
    setIsOpen(false);
    form.setFieldValue(name, formatISO(date, { representation: 'date' }));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        valueText={value && formatDate(value)}
        icon="calendar-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <CalendarView
          value={value ? parseISO(value) : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={i18n.language}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
