import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useState } from 'react';
import { Form, useNotify, useRefresh } from 'react-admin';
import { abandonAttempts } from '../api/attempts';
import { useApiMutation } from '../hooks/useApi';

const EMPTY_RECORD = {};

function ActionDialog({
  title,
  message,
  confirmLabel,
  color,
  maxWidth = 'xs',
  successMessage,
  defaultValues,
  onSubmit,
  onSuccess,
  onClose,
  children,
}) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const mutation = useApiMutation(onSubmit);
  // New default values would reset the form after a refetch of the page.
  const [initialValues] = useState(defaultValues);

  function cancelAction() {
    abandonAttempts();
    onClose();
    // A request whose response was lost can have taken effect.
    if (mutation.isError) {
      refreshPage();
    }
  }

  /** Resolves to the server's field errors, which the form shows. */
  async function submitValues(values) {
    try {
      const result = await mutation.mutateAsync(values);
      const text = typeof successMessage === 'function' ? successMessage(result) : successMessage;
      showNotification(text, { type: 'success' });
      onClose();
      onSuccess?.(result);
      refreshPage();
      return undefined;
    } catch (error) {
      return error.body?.errors;
    }
  }

  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      onClose={children || mutation.isPending ? undefined : cancelAction}
      onClick={(event) => event.stopPropagation()}
    >
      <Form
        record={EMPTY_RECORD}
        defaultValues={initialValues}
        onSubmit={submitValues}
        disableInvalidFormNotification
      >
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          {message && <DialogContentText sx={{ mb: 1 }}>{message}</DialogContentText>}
          {children}
          {mutation.error && <Alert severity="error">{mutation.error.message}</Alert>}
        </DialogContent>
        <DialogActions>
          <Button disabled={mutation.isPending} onClick={cancelAction}>
            Back
          </Button>
          <Button type="submit" variant="contained" color={color} loading={mutation.isPending}>
            {confirmLabel}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

/**
 * Confirms an action in a dialog, with the inputs in `children`, then refreshes the page.
 * `onSubmit(values)` sends the request. `successMessage` is a text, or a function of the response.
 */
export function ActionButton({
  label,
  icon,
  variant = 'outlined',
  color,
  disabled,
  ...dialogProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(event) {
    event.stopPropagation();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        size="small"
        variant={variant}
        color={color}
        startIcon={icon}
        disabled={disabled}
        onClick={openDialog}
        sx={{ whiteSpace: 'nowrap' }}
      >
        {label}
      </Button>
      {isOpen && (
        <ActionDialog
          confirmLabel={label}
          color={color}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
