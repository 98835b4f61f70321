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
import { useApiMutation } from '../hooks/useApi';

const EMPTY_RECORD = {};

function ActionDialog({
  title,
  message,
  confirmLabel,
  color,
  successMessage,
  defaultValues,
  onSubmit,
  onSuccess,
  onClose,
  children,
}) {
  const showNotification = useNotify();
  const refreshPage = useRefresh();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const mutation = useApiMutation((values) =>
    onSubmit(values, { headers: { 'Idempotency-Key': idempotencyKey } }),
  );

  /** Resolves to the server's field errors, which the form shows. */
  async function submitValues(values) {
    try {
      const result = await mutation.mutateAsync(values);
      showNotification(successMessage, { type: 'success' });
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
      maxWidth="xs"
      onClose={children ? undefined : onClose}
      onClick={(event) => event.stopPropagation()}
    >
      <Form
        record={EMPTY_RECORD}
        defaultValues={defaultValues}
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
          <Button onClick={onClose}>Back</Button>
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
 * `onSubmit(values, requestOptions)` sends the request; the options hold an idempotency key.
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
