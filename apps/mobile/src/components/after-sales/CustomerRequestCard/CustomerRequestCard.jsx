import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText/AppText';
import { Card } from '../../ui/Card/Card';
import { Icon } from '../../ui/Icon/Icon';
import { IconTile } from '../../ui/IconTile/IconTile';
import { useStyles } from './CustomerRequestCard.styles';
import { OfferStatePill } from './OfferStatePill';

const PREVIEW_LINE_COUNT = 3;

/** With `onPress` it is a list item, and shortens the description. */
export function CustomerRequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { postcode, description, consumerContact, createdAt } = request;
  const location = t('customerRequests.location', { postcode });
  const address = consumerContact?.street ? `${consumerContact.street}, ${postcode}` : location;

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <IconTile icon={consumerContact ? 'person-outline' : 'location-outline'} />
        <View style={styles.titles}>
          <AppText variant="cardTitle">{consumerContact?.name ?? location}</AppText>
          <AppText variant="metadata" color="muted" selectable={!onPress}>
            {consumerContact ? address : t('customerRequests.receivedOn', { createdAt })}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <AppText selectable={!onPress} numberOfLines={onPress && PREVIEW_LINE_COUNT}>
        {description}
      </AppText>
      <OfferStatePill request={request} />
    </Card>
  );
}
