import { ServiceUnavailableError, ValidationError } from '../../infrastructure/common/errors.js';

// The enhanced status codes of RFC 3463 and RFC 7505 that concern the recipient's address.
const RECIPIENT_STATUS_CODES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const RECIPIENT_REPLY_CODES = [501, 550, 551, 553];
const POLICY_TEXT_PATTERN = /relay|sender|auth|spam|block|polic|denied|rcpthosts/i;

/** A server also answers RCPT TO with 5xx if it refuses to relay, which no user can correct. */
function isRecipientRejection({ command, responseCode }, replyText) {
  const statusCode = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(replyText)?.[1];
  if (command !== 'RCPT TO') {
    return false;
  }
  return statusCode
    ? RECIPIENT_STATUS_CODES.includes(statusCode)
    : RECIPIENT_REPLY_CODES.includes(responseCode) && !POLICY_TEXT_PATTERN.test(replyText);
}

/** Converts an error of nodemailer. A 503 is logged with its `cause`, which must hold no address. */
export function translateSmtpError(error) {
  const replyText = (error.response ?? error.message).replace(/\S+@\S+/g, '<address>');
  if (isRecipientRejection(error, replyText)) {
    return new ValidationError({ email: 'The mail server rejected this address' });
  }
  return Object.assign(new ServiceUnavailableError(`SMTP delivery failed with ${error.code}`), {
    cause: new Error(replyText),
  });
}
