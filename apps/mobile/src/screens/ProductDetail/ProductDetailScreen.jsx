import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { QueryScreen } from '../../components/Screen/QueryScreen';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { useProduct } from '../../hooks/useProducts';
import { ImageGallery } from './components/ImageGallery';
import { MediaList } from './components/MediaList';
import { SparePartList } from './components/SparePartList';
import { SpecificationTable } from './components/SpecificationTable';

const TABS = ['spareParts', 'files', 'videos'];

export function ProductDetailScreen({ route }) {
  const { materialNumber, serialRecord } = route.params;
  const { t } = useTranslation();
  const productQuery = useProduct(materialNumber);
  const [selectedTab, setSelectedTab] = useState(TABS[0]);

  return (
    <QueryScreen query={productQuery}>
      {(product) => (
        <>
          <ImageGallery imageUrls={product.imageUrls} />
          <View>
            <AppText variant="section" role="heading">
              {product.name}
            </AppText>
            <AppText color="muted" selectable>
              {t('product.materialNumber', { materialNumber: product.materialNumber })}
            </AppText>
          </View>
          <SegmentedControl
            options={TABS.map((tab) => ({ value: tab, label: t(`product.${tab}`) }))}
            value={selectedTab}
            onChange={setSelectedTab}
          />
          {selectedTab === 'spareParts' && <SparePartList spareParts={product.spareParts} />}
          {selectedTab === 'files' && (
            <MediaList
              assets={product.media.filter((asset) => asset.kind !== 'video')}
              emptyMessage={t('product.noFiles')}
            />
          )}
          {selectedTab === 'videos' && (
            <MediaList
              assets={product.media.filter((asset) => asset.kind === 'video')}
              emptyMessage={t('product.noVideos')}
            />
          )}
          <SpecificationTable product={product} serialRecord={serialRecord} />
        </>
      )}
    </QueryScreen>
  );
}
