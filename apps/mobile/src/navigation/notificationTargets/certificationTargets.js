const CERTIFICATION_DETAIL = { routeName: 'CertificationDetail', subjectParam: 'productLineId' };

export const certificationTargets = {
  certificationApproved: { icon: 'ribbon-outline', ...CERTIFICATION_DETAIL },
  certificationRejected: { icon: 'close-circle-outline', ...CERTIFICATION_DETAIL },
  certificationExpiring: { icon: 'time-outline', ...CERTIFICATION_DETAIL },
};
