export const installationRecordTargets = {
  warrantyDeadline: {
    icon: 'hourglass-outline',
    routeName: 'InstallationRecordDetail',
    subjectParam: 'recordId',
  },
  warrantyDeadlines: {
    icon: 'hourglass-outline',
    routeName: 'ProjectList',
    params: { filter: 'extendable' },
  },
};
