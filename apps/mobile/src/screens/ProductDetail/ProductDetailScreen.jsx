import { View } from 'react-native';
import { PartsListConfirmation } from '../../components/after-sales/PartsListConfirmation/PartsListConfirmation';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { useTitleOffset } from '../../components/ui/Screen/useTitleOffset';
import { usePartAddition } from '../../hooks/usePartsList';
import { useProduct, useProductViewRecording, useSerialRecord } from '../../hooks/useProducts';
import { formatProductName } from '../../utils/productNames';
import { ContactServiceButton } from './components/ContactServiceButton';
import { FileList } from './components/FileList';
import { ImageGallery } from './components/ImageGallery';
import { OtherFinishes } from './components/OtherFinishes';
import { ProductHeading } from './components/ProductHeading';
import { ProjectActions } from './components/ProjectActions';
import { RemovalNotice } from './components/RemovalNotice';
import { SafetyNotices } from './components/SafetyNotices';
import { SaveOfflinePanel } from './components/SaveOfflinePanel';
import { SparePartsPanel } from './components/SparePartsPanel';
import { SpecificationTable } from './components/SpecificationTable';
import { TabSelector } from './components/TabSelector';
import { VideoList } from './components/VideoList';
import { useStyles } from './ProductDetailScreen.styles';
import { useStickyTabs } from './useStickyTabs';

const TAB_SELECTOR_INDEX = 1;

function ProductOverview({ product, serialRecord, onHeadingLayout }) {
  const styles = useStyles();
  useProductViewRecording(product);

  return (
    <View style={styles.sections}>
      <SafetyNotices product={product} serialRecord={serialRecord} />
      <RemovalNotice materialNumber={product.materialNumber} />
      <ImageGallery product={product} />
      <ProductHeading product={product} serialRecord={serialRecord} onLayout={onHeadingLayout} />
      <ProjectActions product={product} serialRecord={serialRecord} />
      <SpecificationTable product={product} />
    </View>
  );
}

function ProductDetail({ params }) {
  const styles = useStyles();
  const productQuery = useProduct(params.materialNumber);
  const serialRecord = useSerialRecord(params);
  const unit = serialRecord ?? { serial: params.scannedSerial };
  const { addPart, confirmation } = usePartAddition();
  const { titleOffset, handleHeadingLayout } = useTitleOffset();
  const {
    selectedTab,
    selectTab,
    scrollViewRef,
    handleSelectorLayout,
    handlePanelLayout,
    revealView,
  } = useStickyTabs('spareParts');

  // The content is an array, because `stickyHeaderIndices` counts a fragment as one child.
  return (
    <QueryScreen
      query={productQuery}
      getTitle={formatProductName}
      titleOffset={titleOffset}
      scrollViewRef={scrollViewRef}
      stickyHeaderIndices={[TAB_SELECTOR_INDEX]}
      renderFooter={() => confirmation && <PartsListConfirmation {...confirmation} />}
    >
      {(product) => [
        <ProductOverview
          key="overview"
          product={product}
          serialRecord={serialRecord}
          onHeadingLayout={handleHeadingLayout}
        />,
        <View key="selector" style={styles.tabSelector} onLayout={handleSelectorLayout}>
          <TabSelector
            materialNumber={product.materialNumber}
            selectedTab={selectedTab}
            onChange={selectTab}
          />
        </View>,
        <View key={selectedTab} style={styles.sections} onLayout={handlePanelLayout}>
          {selectedTab === 'spareParts' && (
            <SparePartsPanel
              product={product}
              unit={unit}
              onRevealView={revealView}
              onAddPart={addPart}
            />
          )}
          {selectedTab === 'files' && <FileList product={product} />}
          {selectedTab === 'videos' && <VideoList product={product} />}
          {selectedTab === 'saveOffline' && <SaveOfflinePanel product={product} />}
        </View>,
        <OtherFinishes key="finishes" products={product.otherFinishes} />,
        <ContactServiceButton key="service" product={product} serial={unit.serial} />,
      ]}
    </QueryScreen>
  );
}

export function ProductDetailScreen({ route: { params } }) {
  return <ProductDetail key={params.materialNumber} params={params} />;
}
