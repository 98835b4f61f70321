import { InstallationRecordDetailScreen } from '../../screens/InstallationRecordDetail/InstallationRecordDetailScreen';
import { InstallationRecordFormScreen } from '../../screens/InstallationRecordForm/InstallationRecordFormScreen';
import { InstallationRecordListScreen } from '../../screens/InstallationRecordList/InstallationRecordListScreen';

export const installationRecordRoutes = [
  {
    name: 'InstallationRecordList',
    component: InstallationRecordListScreen,
    titleKey: 'installationRecords.title',
  },
  {
    name: 'InstallationRecordDetail',
    component: InstallationRecordDetailScreen,
    titleKey: 'installationRecord.title',
  },
  {
    name: 'InstallationRecordForm',
    component: InstallationRecordFormScreen,
    titleKey: 'installationRecordForm.title',
  },
  {
    name: 'InstallationRecordEdit',
    component: InstallationRecordFormScreen,
    titleKey: 'installationRecordForm.editTitle',
  },
];
