const NOTICE_ROUTE = { routeName: 'SafetyNotice', subjectParam: 'noticeId' };

export const safetyNoticeTargets = {
  safetyNoticePublished: { ...NOTICE_ROUTE, icon: 'warning-outline', tone: 'danger' },
  safetyNoticeCorrected: { ...NOTICE_ROUTE, icon: 'warning-outline', tone: 'danger' },
  safetyNoticeWithdrawn: { ...NOTICE_ROUTE, icon: 'information-circle-outline' },
};
