import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { SparePartRow } from '../../../components/catalog/SparePartRow/SparePartRow';
import { usePartsListActions } from '../../../hooks/usePartsList';
import { useStyles } from './PartsListRow.styles';
import { QuantityStepper } from './QuantityStepper';

export function PartsListRow({ item }) {
  const { partNumber, name, quantity, replacedPartNumber } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const { setQuantity, removeItem } = usePartsListActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <>
      <SparePartRow part={item}>
        {Boolean(replacedPartNumber) && (
          <AppText variant="metadata" color="warning">
            {t('drawing.replaces', { count: 1, partNumbers: replacedPartNumber })}
          </AppText>
        )}
      </SparePartRow>
      <View style={styles.controls}>
        <QuantityStepper
          name={name}
          quantity={quantity}
          onChange={(nextQuantity) => setQuantity(partNumber, nextQuantity)}
        />
        <IconButton
          icon="trash-outline"
          label={t('partsList.removePart', { name })}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        isDestructive
        title={t('partsList.removeTitle')}
        message={`${quantity} × ${name}`}
        confirmLabel={t('partsList.remove')}
        onConfirm={() => removeItem(partNumber)}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
