export const companyTargets = {
  ownerRoleGranted: { icon: 'key-outline', routeName: 'Company' },
  ownerRoleRevoked: { icon: 'people-outline', routeName: 'Company' },
};
