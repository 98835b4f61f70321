import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Thumbnail } from '../../../components/ui/Thumbnail/Thumbnail';
import { Touchable } from '../../../components/ui/Touchable/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { PHOTO_SIZE, useStyles } from './MessageBubble.styles';
import { MessageText } from './MessageText';

function MessagePhoto({ url, title }) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('ImageViewer', { url, title })}
    >
      <Thumbnail url={url} icon="image-outline" size={PHOTO_SIZE} contentFit="cover" />
    </Touchable>
  );
}

export function MessageBubble({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { fromStaff, text, photoUrls, at } = message;

  return (
    <View style={[styles.message, fromStaff ? styles.staffMessage : styles.ownMessage]}>
      <AppText variant="metadata" color="muted">
        {`${t(fromStaff ? 'tickets.fromStaff' : 'tickets.fromUser')} · ${formatDateTime(at)}`}
      </AppText>
      {Boolean(text) && (
        <View style={[styles.bubble, fromStaff ? styles.staffBubble : styles.ownBubble]}>
          <MessageText text={text} color={fromStaff ? 'text' : 'onBrand'} />
        </View>
      )}
      {photoUrls.length > 0 && (
        <View style={styles.photos}>
          {photoUrls.map((url, index) => (
            <MessagePhoto
              key={index}
              url={url}
              title={t('tickets.photoNumber', { number: index + 1 })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
