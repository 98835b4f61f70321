import { useRef } from 'react';
import { PartsListConfirmation } from '../../components/catalog/PartsListConfirmation/PartsListConfirmation';
import { QueryScreen } from '../../components/ui/Screen/QueryScreen';
import { usePartAddition } from '../../hooks/usePartsList';
import { useProduct, useProductViewRecording } from '../../hooks/useProducts';
import { ContactServiceButton } from './components/ContactServiceButton';
import { ImageGallery } from './components/ImageGallery';
import { ProductHeading } from './components/ProductHeading';
import { ProductTabs } from './components/ProductTabs';
import { RecordInstallationButton } from './components/RecordInstallationButton';
import { SafetyNotices } from './components/SafetyNotices';
import { SpecificationTable } from './components/SpecificationTable';

function ProductContent({ product, serialRecord, scrollViewRef, onAddPart }) {
  useProductViewRecording(product);

  return (
    <>
      <SafetyNotices product={product} serialRecord={serialRecord} />
      <ImageGallery product={product} />
      <ProductHeading product={product} serialRecord={serialRecord} />
      <RecordInstallationButton product={product} />
      <SpecificationTable product={product} />
      <ProductTabs product={product} scrollViewRef={scrollViewRef} onAddPart={onAddPart} />
      <ContactServiceButton product={product} />
    </>
  );
}

export function ProductDetailScreen({ route }) {
  const { materialNumber, serialRecord } = route.params;
  const productQuery = useProduct(materialNumber);
  const scrollViewRef = useRef(null);
  const { addPart, confirmation } = usePartAddition();

  return (
    <QueryScreen
      key={materialNumber}
      query={productQuery}
      scrollViewRef={scrollViewRef}
      renderFooter={() => confirmation && <PartsListConfirmation {...confirmation} />}
    >
      {(product) => (
        <ProductContent
          product={product}
          serialRecord={serialRecord}
          scrollViewRef={scrollViewRef}
          onAddPart={addPart}
        />
      )}
    </QueryScreen>
  );
}
