export const customerRequestTargets = {
  customerRequestOffered: {
    icon: 'people-outline',
    routeName: 'CustomerRequestDetail',
    subjectParam: 'requestId',
  },
  customerRequestRevoked: {
    icon: 'return-up-back-outline',
    routeName: 'CustomerRequestDetail',
    subjectParam: 'requestId',
  },
};
