import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog/ConfirmDialog';
import { FormSubmitButton } from '../../../components/ui/SubmitButton/SubmitButton';
import { WarrantyTable } from '../../../components/after-sales/WarrantyTable/WarrantyTable';
import { validateValues } from '../../../validation/validateValues';
import { warrantySchema } from '../../../validation/warranty.schemas';

/** Asks before submitting, since an owner cannot undo a grant. */
export function GrantButton({ form }) {
  const { t } = useTranslation();
  const [unconfirmedInput, setUnconfirmedInput] = useState(null);

  function requestConfirmation() {
    Keyboard.dismiss();
    const { parsedValues, errors } = validateValues(warrantySchema, form.values);
    if (Object.keys(errors).length > 0) {
      // Formik sends nothing, and shows the errors of untouched fields too.
      form.submitForm();
    } else {
      setUnconfirmedInput(parsedValues);
    }
  }

  function confirmGrant() {
    setUnconfirmedInput(null);
    form.submitForm();
  }

  return (
    <>
      <FormSubmitButton
        form={form}
        label={t('warrantyForm.submit')}
        onPress={requestConfirmation}
      />
      {unconfirmedInput && (
        <ConfirmDialog
          isVisible
          title={t('warrantyForm.confirmTitle')}
          message={t('warrantyForm.confirmMessage')}
          confirmLabel={t('warrantyForm.confirm')}
          onConfirm={confirmGrant}
          onCancel={() => setUnconfirmedInput(null)}
        >
          <WarrantyTable warranty={unconfirmedInput} />
        </ConfirmDialog>
      )}
    </>
  );
}
