import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useProgramSettings } from '../../../hooks/useProgramSettings';
import { useDevice } from '../../../providers/DeviceProvider';

export function ServiceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { servicePhone } = useProgramSettings();
  const { runAction: openUrl, error: callError } = useDeviceAction(useDevice().linking.openUrl);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="create-outline"
          title={t('account.contactService')}
          onPress={() => navigation.navigate('ContactService')}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('account.tickets')}
          onPress={() => navigation.navigate('TicketList')}
        />
        {servicePhone && (
          <ListRow
            icon="call-outline"
            title={t('account.callService')}
            subtitle={servicePhone}
            onPress={() => openUrl(`tel:${servicePhone.replaceAll(' ', '')}`)}
          />
        )}
      </ListGroup>
      {callError && <Notice tone="warning" message={t('account.callFailed')} />}
    </>
  );
}
