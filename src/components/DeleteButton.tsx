import { useState } from 'react';
import { ConfirmDialog, type ConfirmTexts } from './ConfirmDialog';
import { IconButton } from './IconButton';

type Props = ConfirmTexts & { label: string; onConfirm: () => void };

/** A header action that asks for confirmation first. */
export function DeleteButton({ label, onConfirm, ...texts }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton label={label} icon="trash-alt" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog {...texts} onConfirm={confirmDeletion} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
