import { type ReactElement, useState } from 'react';
import { IconButton } from '../Button';
import { ConfirmDialog } from '../Dialog';

interface RemoveRowButtonProps {
  /** "step 2". */
  name: string;
  /** What has been typed in the row. If there is any, the button asks first. */
  typed: readonly (string | null | undefined)[];
  onRemove: () => void;
}

export function RemoveRowButton({ name, typed, onRemove }: RemoveRowButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const words = typed.filter((text) => text?.trim()).join(' · ');

  function remove(): void {
    setIsAsking(false);
    onRemove();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={`Remove ${name}`}
        onPress={words ? () => setIsAsking(true) : remove}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Remove ${name}?`}
        confirmLabel="Remove"
        cancelLabel="Keep"
        onConfirm={remove}
        onDismiss={() => setIsAsking(false)}
      >
        {words}
      </ConfirmDialog>
    </>
  );
}
