import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../../../theme';
import { Field, useFieldError } from './Field';
import { useStyles } from './Field.styles';

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

/** The text input for `name` in a `useForm`. `accessory` is a button inside its border. */
export function TextField({
  form,
  name,
  label,
  isOptional,
  hint,
  accessory,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = form.getFieldMeta(name);
  const error = useFieldError(form, name);

  function handleBlur() {
    setIsFocused(false);
    if (value) {
      form.setFieldTouched(name);
    }
  }

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
      <View
        style={[styles.control, isFocused && styles.focusedControl, error && styles.invalidControl]}
      >
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => form.setFieldValue(name, text)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.placeholder}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}
