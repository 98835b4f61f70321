import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button/Button';
import { Field } from '../../../components/ui/Field/Field';
import { SelectField } from '../../../components/ui/Field/SelectField';
import { TextField } from '../../../components/ui/Field/TextField';
import { DraftPhotos } from '../../../components/after-sales/MessageForm/DraftPhotos';
import {
  MAX_MESSAGE_LENGTH,
  MAX_PHOTO_COUNT,
  TICKET_TOPICS,
} from '../../../validation/ticket.schemas';
import { ProductField } from './ProductField';
import { useStyles } from './TicketFields.styles';

export function TicketFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos, values, isSubmitting } = form;

  return (
    <View style={[styles.fields, isSubmitting && styles.locked]}>
      <SelectField
        form={form}
        name="topic"
        label={t('tickets.topic')}
        options={TICKET_TOPICS.map((value) => ({ value, label: t(`tickets.topics.${value}`) }))}
      />
      <ProductField form={form} />
      <TextField
        form={form}
        name="text"
        label={t('tickets.message')}
        placeholder={t('tickets.messagePlaceholder')}
        hint={t('tickets.characterCount', {
          length: values.text.length,
          limit: MAX_MESSAGE_LENGTH,
        })}
        editable={!isSubmitting}
        multiline
      />
      <Field
        label={t('tickets.photos')}
        isOptional
        hint={t('tickets.photosHint', { limit: MAX_PHOTO_COUNT })}
      >
        <DraftPhotos form={form} />
        <View style={styles.photoButtons}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('tickets.camera')}
            isDisabled={!photos.canAdd}
            onPress={photos.takePhoto}
            style={styles.photoButton}
          />
          <Button
            variant="secondary"
            icon="images-outline"
            label={t('tickets.library')}
            isDisabled={!photos.canAdd}
            onPress={photos.pickPhotos}
            style={styles.photoButton}
          />
        </View>
      </Field>
    </View>
  );
}
