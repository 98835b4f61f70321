import { useTranslation } from 'react-i18next';

/** Returns the user's text for `error.code`, from the translation key `errors.<code>`. */
export function useErrorMessage(error) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const retryAfterMinutes = Math.ceil((error.details?.retryAfter ?? 0) / 60);
  return t([`errors.${error.code}`, 'errors.UNKNOWN'], { count: retryAfterMinutes });
}
