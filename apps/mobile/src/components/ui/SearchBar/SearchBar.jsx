import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../hooks/useSearchInput';
import { useColors } from '../../../theme';
import { useStyles as useFieldStyles } from '../Field/Field.styles';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './SearchBar.styles';

/** The search field, with `children` below it. */
export function SearchBar({ label, placeholder, text, onChangeText, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.bar}>
      <View style={[fieldStyles.control, styles.control, isFocused && fieldStyles.focusedControl]}>
        <Icon name="search-outline" color="muted" />
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.placeholder}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={fieldStyles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {children}
    </View>
  );
}
