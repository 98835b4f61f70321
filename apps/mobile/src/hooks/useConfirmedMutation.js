import { useState } from 'react';

/** Connects `mutation` to a `ConfirmDialog`, which closes on success and shows a failure. */
export function useConfirmedMutation(mutation, onSuccess) {
  const [isVisible, setIsVisible] = useState(false);

  function openDialog() {
    if (mutation.isError) {
      mutation.reset();
    }
    setIsVisible(true);
  }

  function handleSuccess() {
    setIsVisible(false);
    onSuccess?.();
  }

  return {
    openDialog,
    dialogProps: {
      isVisible,
      isPending: mutation.isPending,
      error: mutation.error,
      // The returned promise makes the button ignore a double tap. A failure becomes `error`.
      onConfirm: () => mutation.mutateAsync().then(handleSuccess, () => {}),
      onCancel: () => setIsVisible(false),
    },
  };
}
