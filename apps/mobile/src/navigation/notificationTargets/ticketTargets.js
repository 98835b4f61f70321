const TICKET_THREAD = { routeName: 'TicketThread', subjectParam: 'ticketId' };

export const ticketTargets = {
  ticketAnswered: { icon: 'chatbubbles-outline', ...TICKET_THREAD },
  ticketClosed: { icon: 'checkmark-done-outline', ...TICKET_THREAD },
};
