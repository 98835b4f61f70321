import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { DeleteSavedProductDialog } from '../../components/catalog/DeleteSavedProductDialog/DeleteSavedProductDialog';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup/ListGroup';
import { PagedList } from '../../components/ui/PagedList/PagedList';
import { ProductRow } from '../../components/catalog/ProductRow/ProductRow';
import { ScreenFrame } from '../../components/ui/Screen/ScreenFrame';
import { SegmentedControl } from '../../components/ui/SegmentedControl/SegmentedControl';
import { useRecentEntries, useSavedEntries, useSaveJobs } from '../../hooks/useLibrary';
import { useSnapshotRenewal } from '../../hooks/useSnapshot';
import { findEntry } from '../../offline/library/libraryStore';
import { MAX_RECENT_PRODUCT_COUNT } from '../../offline/library/recentProducts';
import { CatalogStatus } from './components/CatalogStatus';
import { SavedProductRow } from './components/SavedProductRow';
import { StorageUsage } from './components/StorageUsage';

const TABS = ['saved', 'recent'];

export function OfflineLibraryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const renewalQuery = useSnapshotRenewal();
  const savedEntries = useSavedEntries();
  const recentEntries = useRecentEntries();
  const newJobs = useSaveJobs().filter((job) => !findEntry(savedEntries, job.materialNumber));
  const [selectedTab, setSelectedTab] = useState(route.params?.tab ?? TABS[0]);
  const [entryToDelete, setEntryToDelete] = useState(null);

  const isSavedTab = selectedTab === 'saved';
  const products = isSavedTab ? [...newJobs, ...savedEntries] : recentEntries;
  const recentHint = t('library.recentHint', { limit: MAX_RECENT_PRODUCT_COUNT });
  const summary = isSavedTab ? (
    <StorageUsage savedEntries={savedEntries} />
  ) : (
    <AppText color="muted">{recentHint}</AppText>
  );
  const emptyStateProps = isSavedTab
    ? {
        icon: 'download-outline',
        title: t('library.emptyTitle'),
        message: t('library.emptyMessage'),
      }
    : { icon: 'time-outline', title: t('library.recentEmptyTitle'), message: recentHint };

  function renderProduct(product) {
    const openProduct = () =>
      navigation.navigate('ProductDetail', { materialNumber: product.materialNumber });

    return isSavedTab ? (
      <SavedProductRow product={product} onPress={openProduct} onDelete={setEntryToDelete} />
    ) : (
      <ListGroup>
        <ProductRow product={product} onPress={openProduct} />
      </ListGroup>
    );
  }

  return (
    <ScreenFrame>
      <PagedList
        query={{ data: { items: products }, refetch: renewalQuery.refetch }}
        getItemKey={(product) => product.materialKey}
        renderItem={renderProduct}
        header={
          <>
            <CatalogStatus renewalQuery={renewalQuery} />
            <SegmentedControl
              options={TABS.map((tab) => ({ value: tab, label: t(`library.${tab}`) }))}
              value={selectedTab}
              onChange={setSelectedTab}
            />
            {products.length > 0 && summary}
          </>
        }
        emptyState={
          <EmptyState
            {...emptyStateProps}
            action={{
              label: t('library.findProduct'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Products' }),
            }}
          />
        }
      />
      <DeleteSavedProductDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
    </ScreenFrame>
  );
}
