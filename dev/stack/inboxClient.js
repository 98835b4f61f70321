/** Returns the mails that MailDev at `inboxUrl` holds for `recipient`, oldest first. */
export async function fetchMails(inboxUrl, recipient) {
  const response = await fetch(`${inboxUrl}/api/email`);
  return (await response.json()).filter((mail) => mail.to[0].address === recipient);
}

export function extractSignInCode(mail) {
  return /^\d{6}\b/.exec(mail.subject)?.[0];
}

export async function fetchLatestCode(inboxUrl, recipient) {
  return (await fetchMails(inboxUrl, recipient)).map(extractSignInCode).findLast(Boolean);
}
