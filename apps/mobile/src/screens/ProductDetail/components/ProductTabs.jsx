import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/ui/SegmentedControl/SegmentedControl';
import { useSavedEntry, useSaveJob } from '../../../hooks/useLibrary';
import { spacing } from '../../../theme';
import { FileList } from './FileList';
import { SaveOfflinePanel } from './SaveOfflinePanel';
import { SparePartList } from './SparePartList';
import { VideoList } from './VideoList';

function useSaveIcon(materialNumber) {
  const savedEntry = useSavedEntry(materialNumber);
  const job = useSaveJob(materialNumber);

  if (job) {
    return job.error ? 'alert-circle-outline' : 'hourglass-outline';
  }
  return savedEntry ? 'checkmark-circle' : 'download-outline';
}

function TabSelector({ materialNumber, selectedTab, onChange }) {
  const { t } = useTranslation();
  const iconsByTab = {
    spareParts: 'construct-outline',
    files: 'document-text-outline',
    videos: 'play-circle-outline',
    saveOffline: useSaveIcon(materialNumber),
  };
  const options = Object.entries(iconsByTab).map(([tab, icon]) => ({
    value: tab,
    label: t(`product.${tab}`),
    icon,
  }));

  return <SegmentedControl options={options} value={selectedTab} onChange={onChange} />;
}

/** Scrolls to the tabs when the user selects one, because their content starts low on the screen. */
export function ProductTabs({ product, scrollViewRef, onAddPart }) {
  const [selectedTab, setSelectedTab] = useState('spareParts');
  const selectorHeightRef = useRef(0);
  const isScrollPendingRef = useRef(false);

  function selectTab(tab) {
    isScrollPendingRef.current = tab !== selectedTab;
    setSelectedTab(tab);
  }

  function handleSelectorLayout({ nativeEvent }) {
    selectorHeightRef.current = nativeEvent.layout.height;
  }

  function handlePanelLayout({ nativeEvent }) {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      scrollViewRef.current.scrollTo({
        y: nativeEvent.layout.y - selectorHeightRef.current - spacing.xxl,
      });
    }
  }

  return (
    <>
      <View onLayout={handleSelectorLayout}>
        <TabSelector
          materialNumber={product.materialNumber}
          selectedTab={selectedTab}
          onChange={selectTab}
        />
      </View>
      <View key={selectedTab} onLayout={handlePanelLayout}>
        {selectedTab === 'spareParts' && (
          <SparePartList product={product} scrollViewRef={scrollViewRef} onAddPart={onAddPart} />
        )}
        {selectedTab === 'files' && <FileList product={product} />}
        {selectedTab === 'videos' && <VideoList product={product} />}
        {selectedTab === 'saveOffline' && <SaveOfflinePanel product={product} />}
      </View>
    </>
  );
}
