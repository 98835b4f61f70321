import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { Notice } from '../Notice/Notice';

export function ErrorNotice({ error }) {
  const message = useErrorMessage(error);
  return message && <Notice tone="danger" message={message} />;
}
