export const loyaltyTargets = {
  statusRaised: { icon: 'medal-outline', routeName: 'Rewards' },
  statusLowered: { icon: 'medal-outline', routeName: 'Rewards' },
  pointsCredited: { icon: 'add-circle-outline', routeName: 'PointsHistory' },
  pointsDeducted: { icon: 'remove-circle-outline', routeName: 'PointsHistory' },
  redemptionFulfilled: { icon: 'gift-outline', routeName: 'RedemptionList' },
  redemptionCancelled: { icon: 'arrow-undo-outline', routeName: 'RedemptionList' },
};
