import { useState, type ReactElement } from 'react';
import { useMemberName } from '../../hooks/useMemberName';
import { Avatar, FieldLayout, SelectButton, Sheet, type FieldLayoutProps } from '../common';
import { AssigneePicker, type Assignee } from './AssigneePicker';

interface AssigneeFieldProps extends FieldLayoutProps {
  documentId?: string;
  value: string | null;
  placeholder?: string;
  excludedMemberId?: string;
  onChange(memberId: string): void;
}

export function AssigneeField({
  documentId,
  value,
  placeholder = 'Choose a person',
  excludedMemberId,
  onChange,
  ...layoutProps
}: AssigneeFieldProps): ReactElement {
  const name = useMemberName(value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectAssignee({ id }: Assignee): void {
    onChange(id);
    setIsPickerVisible(false);
  }

  return (
    <FieldLayout {...layoutProps}>
      <SelectButton
        label={layoutProps.label}
        value={name}
        placeholder={placeholder}
        leading={name !== undefined && <Avatar name={name} size={28} />}
        invalid={layoutProps.error !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <Sheet
        visible={isPickerVisible}
        title={layoutProps.label}
        onClose={() => setIsPickerVisible(false)}
      >
        <AssigneePicker
          documentId={documentId}
          value={value}
          excludedMemberId={excludedMemberId}
          onChange={selectAssignee}
        />
      </Sheet>
    </FieldLayout>
  );
}
