import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, TextField } from '../../ui/Field/TextField';

/** `consumerName` and `consumerEmail` of `form`. Autofill would offer the installer's own. */
export function ConsumerFields({ form, nameHint, emailHint, isEmailOptional, nextInputRef }) {
  const { t } = useTranslation();
  const emailInputRef = useRef(null);

  return (
    <>
      <TextField
        form={form}
        name="consumerName"
        label={t('warrantyForm.consumerName')}
        hint={nameHint}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInputRef.current.focus()}
      />
      <TextField
        ref={emailInputRef}
        form={form}
        name="consumerEmail"
        label={t('warrantyForm.consumerEmail')}
        hint={emailHint}
        isOptional={isEmailOptional}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        returnKeyType={nextInputRef ? 'next' : 'done'}
        onSubmitEditing={() => nextInputRef?.current.focus()}
      />
    </>
  );
}
