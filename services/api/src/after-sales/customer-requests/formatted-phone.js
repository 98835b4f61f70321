import { formatPhoneNumber } from '../../infrastructure/contact-details/phone-number.js';

export function addFormattedPhone(request) {
  const phone = request.consumerContact?.phone;
  return { ...request, formattedPhone: phone ? formatPhoneNumber(phone) : null };
}
