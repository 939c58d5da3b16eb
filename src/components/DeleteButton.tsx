import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { IconButton } from '@/design-system';
import { DeleteDialog } from './DeleteDialog';

interface DeleteButtonProps extends Omit<ComponentProps<typeof DeleteDialog>, 'onCancel'> {
  /** The button's accessible name. */
  label: string;
}

/** An editor's header button, which opens a `DeleteDialog`. */
export function DeleteButton({
  label,
  onDeleted,
  ...dialogProps
}: DeleteButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={label}
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          {...dialogProps}
          onDeleted={() => {
            setIsDialogOpen(false);
            onDeleted();
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
