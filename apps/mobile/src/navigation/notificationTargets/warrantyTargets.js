export const warrantyTargets = {
  warrantyVoided: {
    icon: 'shield-outline',
    routeName: 'WarrantyDetail',
    subjectParam: 'warrantyId',
  },
};
