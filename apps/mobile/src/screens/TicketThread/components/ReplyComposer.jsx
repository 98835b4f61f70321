import { useTranslation } from 'react-i18next';
import { DraftNotice } from '../../../components/ui/DraftNotice/DraftNotice';
import { TextField } from '../../../components/ui/Field/TextField';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { DraftPhotos } from '../../../components/after-sales/MessageForm/DraftPhotos';
import { SendButton } from '../../../components/after-sales/MessageForm/SendButton';
import { useReplyForm } from '../../../hooks/useTickets';
import { useStyles } from './ReplyComposer.styles';

export function ReplyComposer({ ticketId, onSent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useReplyForm(ticketId, onSent);
  const { canAdd, takePhoto, pickPhotos } = form.photos;

  const photoButtons = (
    <>
      <IconButton
        icon="camera-outline"
        label={t('tickets.camera')}
        color="primary"
        isDisabled={!canAdd}
        onPress={takePhoto}
      />
      <IconButton
        icon="images-outline"
        label={t('tickets.library')}
        color="primary"
        isDisabled={!canAdd}
        onPress={pickPhotos}
      />
    </>
  );

  return (
    <>
      <DraftNotice form={form} />
      <TextField
        form={form}
        name="text"
        label={t('tickets.reply')}
        placeholder={t('tickets.message')}
        accessory={photoButtons}
        editable={!form.isSubmitting}
        multiline
        inputStyle={styles.input}
      />
      <DraftPhotos form={form} />
      {form.hasContent && <SendButton form={form} />}
    </>
  );
}
