import RecordIcon from '@mui/icons-material/PlumbingOutlined';
import ProjectIcon from '@mui/icons-material/HomeRepairServiceOutlined';
import { InstallationRecordDetail } from './InstallationRecordDetail';
import { InstallationRecordList } from './InstallationRecordList';
import { ProjectDetail } from './ProjectDetail';
import { ProjectList } from './ProjectList';

export const resources = [
  {
    name: 'projects',
    icon: ProjectIcon,
    list: ProjectList,
    show: ProjectDetail,
    recordRepresentation: (project) => `Project of ${project.companyName}`,
    options: { label: 'Projects', menuGroup: 'Operations', menuIndex: 54, roles: ['service'] },
  },
  {
    name: 'installation-records',
    icon: RecordIcon,
    list: InstallationRecordList,
    show: InstallationRecordDetail,
    recordRepresentation: (record) => `Installation of ${record.serial ?? record.materialNumber}`,
    options: {
      label: 'Installation records',
      menuGroup: 'Operations',
      menuIndex: 55,
      roles: ['service'],
    },
  },
];
