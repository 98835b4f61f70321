import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { LiveRegion } from '../../../components/ui/LiveRegion/LiveRegion';
import { MAX_QUANTITY } from '../../../offline/partsListStore';
import { useStyles } from './QuantityStepper.styles';

function isQuantity(text) {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_QUANTITY;
}

/** Shows typed text as it is. While that is no quantity, the one from before the typing applies. */
export function QuantityStepper({ name, quantity, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typing, setTyping] = useState(null);
  const [isRefused, setIsRefused] = useState(false);
  const errorMessage = t('partsList.invalidQuantity', { limit: MAX_QUANTITY });

  function changeQuantity(nextQuantity) {
    setTyping(null);
    setIsRefused(false);
    onChange(nextQuantity);
  }

  function handleChangeText(text) {
    const initialQuantity = typing?.initialQuantity ?? quantity;
    setTyping({ text, initialQuantity });
    setIsRefused(text !== '' && !isQuantity(text));
    onChange(isQuantity(text) ? Number(text) : initialQuantity);
  }

  return (
    <View style={styles.container}>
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
          value={typing?.text ?? String(quantity)}
          inputMode="numeric"
          returnKeyType="done"
          maxFontSizeMultiplier={1.4}
          selectTextOnFocus
          onChangeText={handleChangeText}
          onBlur={() => setTyping(null)}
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
      {isRefused && (
        <LiveRegion message={errorMessage}>
          <AppText variant="metadata" color="danger">
            {errorMessage}
          </AppText>
        </LiveRegion>
      )}
    </View>
  );
}
