import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField } from '../../ui/Field/SelectField';
import { CODE_INPUT_PROPS, TextField } from '../../ui/Field/TextField';
import { useStyles } from './CompanyFields.styles';

/** The fields of `companySchema`, named `<namePrefix>name`, `<namePrefix>street` and so on. */
export function CompanyFields({ form, namePrefix = '' }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const countryOptions = useMemo(() => {
    const collator = new Intl.Collator(i18n.language);
    return Object.entries(t('countries', { returnObjects: true }))
      .map(([value, label]) => ({ value, label }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [t, i18n.language]);

  function getFieldProps(fieldName) {
    return { form, name: `${namePrefix}${fieldName}`, label: t(`companyFields.${fieldName}`) };
  }

  return (
    <>
      <TextField {...getFieldProps('name')} autoComplete="organization" autoCapitalize="words" />
      <TextField
        {...getFieldProps('street')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <View style={styles.row}>
        <TextField
          {...getFieldProps('postcode')}
          {...CODE_INPUT_PROPS}
          autoComplete="postal-code"
          keyboardType="numbers-and-punctuation"
          style={styles.postcode}
        />
        <TextField
          {...getFieldProps('city')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          style={styles.city}
        />
      </View>
      <SelectField {...getFieldProps('country')} options={countryOptions} />
      <TextField {...getFieldProps('phone')} autoComplete="tel" keyboardType="phone-pad" />
      <TextField {...getFieldProps('vatId')} {...CODE_INPUT_PROPS} isOptional />
    </>
  );
}
