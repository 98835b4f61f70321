import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CallServiceCard } from '../../../components/after-sales/CallServiceCard/CallServiceCard';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { ListRow } from '../../../components/ui/ListRow/ListRow';

export function ServiceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
      </ListGroup>
      <CallServiceCard />
    </>
  );
}
