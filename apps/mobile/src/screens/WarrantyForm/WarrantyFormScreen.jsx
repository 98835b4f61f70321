import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { AllowanceNotice } from '../../components/after-sales/AllowanceNotice/AllowanceNotice';
import { ConsumerFields } from '../../components/after-sales/ConsumerFields/ConsumerFields';
import { DiscardDraftButton } from '../../components/ui/DiscardDraftButton/DiscardDraftButton';
import { DraftNotice } from '../../components/ui/DraftNotice/DraftNotice';
import { DateField } from '../../components/ui/Field/DateField';
import { Screen } from '../../components/ui/Screen/Screen';
import { SerialField } from '../../components/catalog/SerialField/SerialField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  getWarrantySerialLookupOptions,
  useWarranties,
  useWarrantyActions,
} from '../../hooks/useWarranties';
import { useDevice } from '../../providers/DeviceProvider';
import { getGrantableDateRange, GRANT_PERIOD_DAYS } from '../../utils/installDate';
import { warrantySchema } from '../../validation/warranty.schemas';
import { GrantButton } from './components/GrantButton';

const INITIAL_VALUES = {
  serial: '',
  scannedSerial: '',
  installDate: '',
  consumerName: '',
  consumerEmail: '',
};

export function WarrantyFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const { data: allowance } = useWarranties();
  const { grantWarranty } = useWarrantyActions();
  const form = useDraftForm({
    draftKey: 'warranty',
    initialValues: INITIAL_VALUES,
    schema: warrantySchema,
    onSubmit: ({ values, idempotencyKey }) => grantWarranty(values, idempotencyKey),
    onSuccess: showWarranty,
  });

  function showWarranty({ id }) {
    haptics.signalSuccess();
    if (navigation.isFocused()) {
      navigation.replace('WarrantyDetail', { warrantyId: id });
    }
  }

  return (
    <Screen>
      <DraftNotice form={form} />
      {allowance && <AllowanceNotice allowance={allowance} />}
      <SerialField form={form} getLookupOptions={getWarrantySerialLookupOptions} />
      <DateField
        form={form}
        name="installDate"
        label={t('warranties.installDate')}
        hint={t('warrantyForm.installDateHint', { dayCount: GRANT_PERIOD_DAYS })}
        {...getGrantableDateRange()}
      />
      <ConsumerFields
        form={form}
        nameHint={t('warrantyForm.consumerNameHint')}
        emailHint={t('warrantyForm.consumerEmailHint')}
      />
      <GrantButton form={form} />
      {!isOnline && (
        <AppText variant="metadata" color="muted" align="center">
          {t('warrantyForm.offlineHint')}
        </AppText>
      )}
      {form.hasDraft && !form.isSubmitting && (
        <DiscardDraftButton form={form} message={t('warrantyForm.discardMessage')} />
      )}
    </Screen>
  );
}
