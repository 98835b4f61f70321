import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { exportText } from '../offline/files/exportFile';
import { useDevice } from '../providers/DeviceProvider';
import { formatPartsListCsv, formatPartsListText } from '../utils/partsListExport';
import { useCompany } from './useCompany';
import { useDeviceAction } from './useDeviceAction';
import { useProgramSettings } from './useProgramSettings';

/** `shareList('text' | 'csv')` opens the share sheet. The general list has no `projectName`. */
export function usePartsListSharing(partsList, projectName) {
  const { t } = useTranslation();
  const { fileSystem, sharing } = useDevice();
  const { manufacturerName } = useProgramSettings();
  const companyName = useCompany().data?.name;
  const namedList = { ...partsList, manufacturerName, companyName, projectName };

  const { runAction, error } = useDeviceAction(async (exportFormat) => {
    if (exportFormat === 'text') {
      return sharing.shareText(formatPartsListText(namedList, t));
    }
    // A directory per export: the receiving app may read an earlier file later.
    const time = Date.now();
    const path = `${time}/${t('partsList.title')} ${format(time, 'yyyy-MM-dd')}.csv`;
    const uri = await exportText(fileSystem, path, formatPartsListCsv(namedList, t));
    return sharing.shareFile(uri, 'text/csv');
  });

  return { shareList: runAction, error };
}
