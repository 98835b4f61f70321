import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { summarizeProduct } from '../../../utils/summarizeProduct';

/** Also puts the action into the header, because a long list of parts can precede the button. */
export function ContactServiceButton({ product, serial }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openContactService = useCallback(() => {
    navigation.navigate('ContactService', {
      product: summarizeProduct(product),
      serial,
      topic: 'product',
    });
  }, [navigation, product, serial]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="chatbubbles-outline"
          color="primary"
          label={t('product.askService')}
          onPress={openContactService}
        />
      ),
    });
  }, [navigation, openContactService, t]);

  return (
    <Button
      variant="text"
      icon="chatbubbles-outline"
      label={t('product.contactService')}
      onPress={openContactService}
    />
  );
}
