import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { Notice } from '../../../components/ui/Notice/Notice';
import { SparePartRow } from '../../../components/catalog/SparePartRow/SparePartRow';
import { usePartsListActions } from '../../../hooks/usePartsList';
import { formatAvailability } from '../../../utils/partsListExport';
import { useStyles } from './PartsListRow.styles';
import { QuantityStepper } from './QuantityStepper';

export function PartsListRow({ item }) {
  const { partNumber, name, quantity, replacedPartNumber } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const { setQuantity, removeItem, replaceWithSuccessor } = usePartsListActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const availability = formatAvailability(item, t);

  return (
    <>
      <SparePartRow part={{ ...item, successor: null }}>
        {Boolean(replacedPartNumber) && (
          <AppText variant="metadata" color="warning">
            {t('drawing.replaces', { count: 1, partNumbers: replacedPartNumber })}
          </AppText>
        )}
      </SparePartRow>
      {Boolean(availability) && (
        <View style={styles.availability}>
          <Notice tone="warning" message={availability} />
          {item.successor && (
            <Button
              variant="secondary"
              icon="swap-horizontal"
              label={t('partsList.useSuccessor')}
              onPress={() => replaceWithSuccessor(item)}
            />
          )}
        </View>
      )}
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
