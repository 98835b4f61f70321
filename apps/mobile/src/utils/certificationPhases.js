const APPEARANCES_BY_PHASE = {
  quizRequired: { tone: 'neutral', icon: 'bulb-outline' },
  eligible: { tone: 'primary', icon: 'paper-plane-outline' },
  applied: { tone: 'warning', icon: 'hourglass-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  approved: { tone: 'success', icon: 'checkmark' },
  renewable: { tone: 'warning', icon: 'time-outline' },
  renewalApplied: { tone: 'success', icon: 'hourglass-outline' },
  renewalRejected: { tone: 'danger', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'time-outline' },
};

export function isQuizRequired({ quiz }) {
  return quiz?.passed === false;
}

function getPhaseName(certification) {
  const { state, renewal, canApply } = certification;
  if (!state) {
    return isQuizRequired(certification) ? 'quizRequired' : 'eligible';
  }
  if (renewal) {
    return renewal.state === 'applied' ? 'renewalApplied' : 'renewalRejected';
  }
  return state === 'approved' && canApply ? 'renewable' : state;
}

/** Combines a certification's state, quiz and renewal into one `{name, tone, icon}`. */
export function getCertificationPhase(certification) {
  const name = getPhaseName(certification);
  return { name, ...APPEARANCES_BY_PHASE[name] };
}
