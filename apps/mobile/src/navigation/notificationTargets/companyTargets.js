export const companyTargets = {
  ownerRoleGranted: { icon: 'key-outline', routeName: 'Company' },
  ownerRoleRevoked: { icon: 'people-outline', routeName: 'Company' },
  memberJoined: { icon: 'person-add-outline', routeName: 'TeamMember', subjectParam: 'userId' },
  companyVerified: { icon: 'shield-checkmark-outline', routeName: 'CustomerRequestList' },
  companySuspended: { icon: 'pause-circle-outline', routeName: 'Company' },
  companyReinstated: { icon: 'checkmark-circle-outline', routeName: 'Company' },
};
