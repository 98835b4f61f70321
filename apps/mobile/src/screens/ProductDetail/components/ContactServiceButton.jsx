import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button/Button';
import { IconButton } from '../../../components/ui/IconButton/IconButton';

/** Also puts the action into the header, because a long list of parts can precede the button. */
export function ContactServiceButton({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openContactService = useCallback(() => {
    const { materialNumber, name, imageUrls } = product;
    navigation.navigate('ContactService', {
      product: { materialNumber, name, imageUrl: imageUrls[0] ?? null },
      topic: 'product',
    });
  }, [navigation, product]);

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
