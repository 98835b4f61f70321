import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDevice } from '../../../providers/DeviceProvider';
import { useColors } from '../../../theme';
import { Button } from '../../ui/Button/Button';
import { Icon } from '../../ui/Icon/Icon';
import { Notice } from '../../ui/Notice/Notice';
import { Thumbnail } from '../../ui/Thumbnail/Thumbnail';
import { Touchable } from '../../ui/Touchable/Touchable';
import { PHOTO_SIZE, useStyles } from './DraftPhotos.styles';

/** The photos that a message `form` will send, and the reason why adding one failed. */
export function DraftPhotos({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { linking } = useDevice();
  const { items, isAdding, hasFailed, isCameraDenied, removePhoto } = form.photos;

  return (
    <>
      {(items.length > 0 || isAdding) && (
        <View style={styles.row}>
          {items.map(({ path, uri }, index) => (
            <View key={path} style={styles.item}>
              <Thumbnail
                url={uri}
                label={t('tickets.photoNumber', { number: index + 1 })}
                icon="image-outline"
                size={PHOTO_SIZE}
                contentFit="cover"
              />
              <Touchable
                aria-label={t('tickets.removePhoto', { number: index + 1 })}
                disabled={form.isSubmitting}
                onPress={() => removePhoto(path)}
                style={styles.removeButton}
              >
                <View style={styles.removeBadge}>
                  <Icon name="close" size={16} color="page" />
                </View>
              </Touchable>
            </View>
          ))}
          {isAdding && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
              style={styles.placeholder}
            />
          )}
        </View>
      )}
      {hasFailed && <Notice tone="danger" message={t('tickets.photoFailed')} />}
      {isCameraDenied && (
        <>
          <Notice tone="warning" message={t('tickets.cameraDenied')} />
          <Button
            variant="text"
            label={t('tickets.openSettings')}
            onPress={linking.openSystemSettings}
          />
        </>
      )}
    </>
  );
}
