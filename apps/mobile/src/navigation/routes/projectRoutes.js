import { InstallationRecordDetailScreen } from '../../screens/InstallationRecordDetail/InstallationRecordDetailScreen';
import { InstallationRecordEditScreen } from '../../screens/InstallationRecordEdit/InstallationRecordEditScreen';
import { ProjectDetailScreen } from '../../screens/ProjectDetail/ProjectDetailScreen';
import { ProjectEditScreen } from '../../screens/ProjectForm/ProjectEditScreen';
import { ProjectFormScreen } from '../../screens/ProjectForm/ProjectFormScreen';
import { ProjectListScreen } from '../../screens/ProjectList/ProjectListScreen';
import { ProjectScanScreen } from '../../screens/ProjectScan/ProjectScanScreen';
import { ProjectWarrantiesScreen } from '../../screens/ProjectWarranties/ProjectWarrantiesScreen';

export const projectRoutes = [
  { name: 'ProjectList', component: ProjectListScreen, titleKey: 'projects.title' },
  { name: 'ProjectDetail', component: ProjectDetailScreen, titleKey: 'project.title' },
  { name: 'ProjectForm', component: ProjectFormScreen, titleKey: 'projectForm.title' },
  { name: 'ProjectEdit', component: ProjectEditScreen, titleKey: 'projectForm.editTitle' },
  { name: 'ProjectScan', component: ProjectScanScreen, titleKey: 'projectScan.title' },
  {
    name: 'ProjectWarranties',
    component: ProjectWarrantiesScreen,
    titleKey: 'projectWarranties.title',
  },
  {
    name: 'InstallationRecordDetail',
    component: InstallationRecordDetailScreen,
    titleKey: 'installationRecord.title',
  },
  {
    name: 'InstallationRecordEdit',
    component: InstallationRecordEditScreen,
    titleKey: 'installationRecordForm.editTitle',
  },
];
