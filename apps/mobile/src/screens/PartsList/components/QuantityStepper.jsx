import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { MAX_QUANTITY } from '../../../offline/partsListStore';
import { useStyles } from './QuantityStepper.styles';

/** Typed text that is empty or zero changes nothing, and is replaced when the input loses focus. */
export function QuantityStepper({ name, quantity, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [incompleteText, setIncompleteText] = useState(null);

  function changeQuantity(nextQuantity) {
    setIncompleteText(null);
    onChange(nextQuantity);
  }

  function handleChangeText(text) {
    if (/^0*$/.test(text)) {
      setIncompleteText(text);
    } else if (/^\d+$/.test(text)) {
      changeQuantity(Number(text));
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="text"
        label={t('partsList.decrease', { name })}
        isDisabled={quantity <= 1}
        onPress={() => changeQuantity(quantity - 1)}
      />
      <TextInput
        aria-label={t('partsList.quantity', { name })}
        value={incompleteText ?? String(quantity)}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(MAX_QUANTITY).length}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        onChangeText={handleChangeText}
        onBlur={() => setIncompleteText(null)}
        style={styles.input}
      />
      <IconButton
        icon="add"
        color="text"
        label={t('partsList.increase', { name })}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => changeQuantity(quantity + 1)}
      />
    </View>
  );
}
