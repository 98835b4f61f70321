import { useTranslation } from 'react-i18next';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useProgramSettings } from '../../../hooks/useProgramSettings';
import { useDevice } from '../../../providers/DeviceProvider';
import { ListGroup } from '../../ui/ListGroup/ListGroup';
import { ListRow } from '../../ui/ListRow/ListRow';
import { Notice } from '../../ui/Notice/Notice';

export function CallServiceCard() {
  const { t } = useTranslation();
  const { servicePhone } = useProgramSettings();
  const { runAction: openUrl, error: callError } = useDeviceAction(useDevice().linking.openUrl);

  if (!servicePhone) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon="call-outline"
          title={t('account.callService')}
          subtitle={servicePhone}
          onPress={() => openUrl(`tel:${servicePhone.replaceAll(' ', '')}`)}
        />
      </ListGroup>
      {callError && <Notice tone="warning" message={t('account.callFailed')} />}
    </>
  );
}
