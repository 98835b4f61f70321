import { useState } from 'react';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { ChoiceRow } from '../ChoiceRow/ChoiceRow';
import { ListGroup } from '../ListGroup/ListGroup';
import { Field, useFieldError } from './Field';
import { PickerButton } from './PickerButton';

/** `options` are `{value, label}`. */
export function SelectField({ form, name, label, options }) {
  const [isOpen, setIsOpen] = useState(false);
  const { value } = form.getFieldMeta(name);
  const error = useFieldError(form, name);

  function selectOption(option) {
    form.setFieldValue(name, option.value);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </Field>
  );
}
