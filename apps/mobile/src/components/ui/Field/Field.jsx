import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { LiveRegion } from '../LiveRegion/LiveRegion';
import { useStyles } from './Field.styles';

/** Returns the error of a Formik field once the user has left it or has submitted the form. */
export function useFieldError(form, name) {
  const { t } = useTranslation();
  const { touched, error } = form.getFieldMeta(name);
  return touched && error
    ? t([error.messageKey, 'validation.invalid'], { limit: error.limit })
    : undefined;
}

/** Renders `label`, `hint` and the error around the input in `children`. */
export function Field({ label, isOptional = false, hint, error, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">
        {label}
        {isOptional && (
          <AppText
            color="muted"
            style={styles.optionalSuffix}
          >{` (${t('common.optional')})`}</AppText>
        )}
      </AppText>
      {children}
      {Boolean(error) && (
        <LiveRegion message={`${label}: ${error}`}>
          <AppText role="alert" variant="metadata" color="danger">
            {error}
          </AppText>
        </LiveRegion>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="metadata" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
