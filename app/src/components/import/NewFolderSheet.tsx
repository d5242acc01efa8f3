import { nameSchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, FormTextField, Sheet } from '../common';

const namesSchema = z.object({ drawerName: nameSchema, folderName: nameSchema });
type Names = z.infer<typeof namesSchema>;

interface NewFolderSheetProps {
  isVisible: boolean;
  initialNames: Names;
  onSubmit(names: Names): void;
  onClose(): void;
}

export function NewFolderSheet({
  isVisible,
  initialNames,
  onSubmit,
  onClose,
}: NewFolderSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(namesSchema),
    values: initialNames,
  });
  const submitForm = (): void => void handleSubmit((names) => onSubmit(names))();

  return (
    <Sheet
      visible={isVisible}
      title="New folder"
      onClose={onClose}
      footer={<Button label="Use these names" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="drawerName"
        label="Drawer"
        hint="A drawer you have, or the name of a new one."
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={control}
        name="folderName"
        label="Folder"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
