import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { Section } from '../../../components/ui/Section/Section';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useDevice } from '../../../providers/DeviceProvider';

// Lets a long e-mail address wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200B';

/** An address can contain `?` and `&`, which would otherwise start header fields. */
function createMailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ContactSection({ request }) {
  const { t } = useTranslation();
  const { runAction: openUrl, error } = useDeviceAction(useDevice().linking.openUrl);
  const { phone, email } = request.consumerContact;

  return (
    <Section title={t('customerRequests.contact.title')}>
      <ListGroup>
        {phone && (
          <ListRow
            icon="call-outline"
            tone="success"
            title={t('customerRequests.contact.call')}
            subtitle={request.formattedPhone}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        )}
        <ListRow
          icon="mail-outline"
          title={t('customerRequests.contact.write')}
          subtitle={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
          onPress={() => openUrl(createMailUrl(email))}
        />
      </ListGroup>
      {error && <Notice tone="warning" message={t('customerRequests.contact.openFailed')} />}
    </Section>
  );
}
