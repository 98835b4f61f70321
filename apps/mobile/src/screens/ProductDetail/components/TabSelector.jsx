import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui/SegmentedControl/SegmentedControl';
import { useSavedEntry, useSaveJob } from '../../../hooks/useLibrary';

function useSaveIcon(materialNumber) {
  const savedEntry = useSavedEntry(materialNumber);
  const job = useSaveJob(materialNumber);

  if (job) {
    return job.error ? 'alert-circle-outline' : 'hourglass-outline';
  }
  return savedEntry ? 'checkmark-circle' : 'download-outline';
}

export function TabSelector({ materialNumber, selectedTab, onChange }) {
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
