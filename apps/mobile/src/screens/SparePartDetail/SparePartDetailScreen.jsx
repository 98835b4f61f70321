import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { DetailTable } from '../../components/ui/DetailTable/DetailTable';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { Notice } from '../../components/ui/Notice/Notice';
import { PartsListConfirmation } from '../../components/after-sales/PartsListConfirmation/PartsListConfirmation';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useTitleOffset } from '../../components/ui/Screen/useTitleOffset';
import { SparePartRow } from '../../components/catalog/SparePartRow/SparePartRow';
import { Thumbnail } from '../../components/ui/Thumbnail/Thumbnail';
import { Touchable } from '../../components/ui/Touchable/Touchable';
import { useSparePart } from '../../hooks/useCatalog';
import { usePartAddition } from '../../hooks/usePartsList';
import { FittingProducts } from './components/FittingProducts';
import { useStyles } from './SparePartDetailScreen.styles';

const IMAGE_HEIGHT = 200;

export function SparePartDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const partQuery = useSparePart(route.params);
  const { addPart, confirmation } = usePartAddition();
  const { titleOffset, handleHeadingLayout } = useTitleOffset();

  function contactService({ partNumber, fitsProducts, fitsProductCount }) {
    const product = fitsProductCount === 1 ? fitsProducts[0] : undefined;
    navigation.navigate('ContactService', { topic: 'sparePart', product, partNumber });
  }

  return (
    <QueryScreen
      query={partQuery}
      getTitle={(part) => part.name}
      titleOffset={titleOffset}
      renderFooter={(part) => (
        <>
          {confirmation && <PartsListConfirmation {...confirmation} />}
          <Button icon="add" label={t('partsList.add')} onPress={() => addPart(part)} />
        </>
      )}
    >
      {(part) => (
        <>
          {part.imageUrl && (
            <Touchable
              aria-label={t('sparePart.enlargePicture')}
              onPress={() =>
                navigation.navigate('ImageViewer', { url: part.imageUrl, title: part.name })
              }
            >
              <Thumbnail
                url={part.imageUrl}
                icon="construct-outline"
                size={IMAGE_HEIGHT}
                style={styles.image}
              />
            </Touchable>
          )}
          <AppText variant="section" role="heading" onLayout={handleHeadingLayout}>
            {part.name}
          </AppText>
          <DetailTable rows={[{ label: t('sparePart.partNumber'), value: part.partNumber }]} />
          {part.successor && (
            <View style={styles.successor}>
              <Notice
                tone="warning"
                title={t('product.discontinued')}
                message={t('sparePart.orderSuccessor')}
              />
              <ListGroup>
                <SparePartRow part={part.successor} />
              </ListGroup>
            </View>
          )}
          <FittingProducts part={part} />
          <Button
            variant="secondary"
            icon="chatbubbles-outline"
            label={t('sparePart.contactService')}
            onPress={() => contactService(part)}
          />
        </>
      )}
    </QueryScreen>
  );
}
