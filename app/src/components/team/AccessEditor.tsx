import type { Role } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card, Notice, SwitchRow } from '../common';
import { type AccessDraft, type AccessScope, type AllowLists, getAccessScope } from './accessScope';
import { type Choice, ChoiceCards } from './ChoiceCards';
import { FolderChecklist } from './FolderChecklist';

const ROLE_CHOICES: Choice<Role>[] = [
  {
    value: 'member',
    label: 'Member',
    description: 'Sees only what you allow',
    icon: 'account',
    tone: 'info',
  },
  {
    value: 'owner',
    label: 'Owner',
    description: 'Manages the team and locks',
    icon: 'key',
    tone: 'warning',
  },
];

const SCOPE_CHOICES: Choice<AccessScope>[] = [
  {
    value: 'wholeCabinet',
    label: 'Whole cabinet',
    description: 'Every drawer, now and later',
    icon: 'file-cabinet',
    tone: 'primary',
  },
  {
    value: 'chosenFolders',
    label: 'Chosen folders',
    description: 'The drawers and folders you pick',
    icon: 'folder',
    tone: 'info',
  },
  {
    value: 'sendInOnly',
    label: 'Send in only',
    description: 'Scans go to the Filing Basket',
    icon: 'inbox-arrow-down',
    tone: 'success',
  },
];

const SCOPE_DEFAULTS: Record<AccessScope, Partial<AccessDraft>> = {
  wholeCabinet: { allowedDrawerIds: null, allowedFolderIds: null },
  chosenFolders: { allowedDrawerIds: [], allowedFolderIds: null },
  sendInOnly: { allowedDrawerIds: [], allowedFolderIds: null, sensitiveAccess: false },
};

interface AccessEditorProps<Value> {
  value: Value;
  scopeError?: string;
  onChange(value: Value): void;
}

export function AccessEditor<Value extends AccessDraft>({
  value,
  scopeError,
  onChange,
}: AccessEditorProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const effectiveScope = getAccessScope(value);
  const scope =
    value.isChoosingFolders && effectiveScope === 'sendInOnly' ? 'chosenFolders' : effectiveScope;
  const { role, sensitiveAccess, allowedDrawerIds = [], allowedFolderIds = [] } = value;

  function selectScope(nextScope: AccessScope): void {
    if (nextScope === scope) return;
    const isChoosingFolders = nextScope === 'chosenFolders';
    onChange({ ...value, ...SCOPE_DEFAULTS[nextScope], isChoosingFolders });
  }

  function selectFolders(allowLists: AllowLists): void {
    onChange({ ...value, ...allowLists, isChoosingFolders: true });
  }

  return (
    <View style={styles.container}>
      <ChoiceCards
        title="Role"
        choices={ROLE_CHOICES}
        selectedValue={role}
        onSelect={(nextRole) => onChange({ ...value, role: nextRole })}
      />
      {role === 'owner' ? (
        <Notice
          tone="info"
          message="Owners see every paper, sensitive ones too, unless another owner locks them out."
        />
      ) : (
        <>
          <ChoiceCards
            title="What they can see"
            choices={SCOPE_CHOICES}
            selectedValue={scope}
            error={scope === 'chosenFolders' ? undefined : scopeError}
            onSelect={selectScope}
          />
          {scope === 'chosenFolders' && (
            <FolderChecklist
              value={{ allowedDrawerIds, allowedFolderIds }}
              hasSensitiveAccess={sensitiveAccess}
              error={scopeError}
              onChange={selectFolders}
            />
          )}
          {scope !== 'sendInOnly' && (
            <Card>
              <SwitchRow
                label="Sensitive papers"
                description="Such as HR, medical, I-9 and legal"
                value={sensitiveAccess}
                onValueChange={(isOn) => onChange({ ...value, sensitiveAccess: isOn })}
              />
            </Card>
          )}
        </>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.md },
}));
