export const customerRequestTargets = {
  customerRequestOffered: {
    icon: 'people-outline',
    routeName: 'CustomerRequestDetail',
    subjectParam: 'requestId',
  },
};
