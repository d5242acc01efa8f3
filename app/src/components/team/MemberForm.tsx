import type { Member, MemberAccess } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { useRemoveMember, useUpdateMember } from '../../hooks/useMemberActions';
import { useOwnership } from '../../hooks/useOwnership';
import type { RootNavigation } from '../../navigation/types';
import { pickChangedFields } from '../../utils/changedFields';
import { ProfileSummary } from '../account/ProfileSummary';
import { ActionBar, Button, Dialog, Notice, Screen } from '../common';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { AccessEditor } from './AccessEditor';
import { findScopeError } from './accessScope';
import { RemoveMemberButton } from './RemoveMemberButton';

interface MemberFormProps {
  member: Member;
  header: ReactElement;
}

export function MemberForm({ member, header }: MemberFormProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isCurrentMember = useMember().id === member.id;
  const { isLastOwner } = useOwnership();
  const update = useUpdateMember(member.id);
  const removal = useRemoveMember(member);
  const [changes, setChanges] = useState<Partial<MemberAccess>>({});
  const [isChoosingFolders, setIsChoosingFolders] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDemotion, setIsConfirmingDemotion] = useState(false);

  const draft = { ...member, ...changes, isChoosingFolders };
  const scopeError = findScopeError(draft);
  const hasChanges = Object.keys(changes).length > 0;
  const isSelfDemotion = isCurrentMember && changes.role === 'member';
  const isFinished = update.isSuccess || removal.isSuccess;

  // An effect, so that `UnsavedChangesGuard` is inactive before the screen is removed.
  useEffect(() => {
    if (!isFinished) return;
    if (isSelfDemotion) navigation.popTo('Tabs', { screen: 'Account' });
    else navigation.popTo('Team');
  }, [isFinished, isSelfDemotion, navigation]);

  function saveChanges(): void {
    setIsConfirmingDemotion(false);
    update.mutate(changes);
  }

  function updateDraft({ isChoosingFolders, ...access }: typeof draft): void {
    setIsChoosingFolders(isChoosingFolders);
    setChanges(pickChangedFields(access, member));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (scopeError) return;
    if (isSelfDemotion) setIsConfirmingDemotion(true);
    else saveChanges();
  }

  if (isCurrentMember && isLastOwner) {
    return (
      <Screen scroll header={header}>
        <ProfileSummary member={member} />
        <Notice
          tone="info"
          icon="key"
          message="You're the only owner, so you see every paper. To step down, make someone else an owner first."
        />
      </Screen>
    );
  }

  const footer = (
    <ActionBar
      direction="row"
      notice={update.isError && <Notice tone="error" message={getErrorMessage(update.error)} />}
    >
      <Button
        label="Save changes"
        disabled={!hasChanges}
        loading={update.isPending}
        onPress={submitForm}
      />
    </ActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <ProfileSummary member={member} />
      <AccessEditor
        value={draft}
        scopeError={isSubmitted ? scopeError : undefined}
        onChange={updateDraft}
      />
      {!isCurrentMember && <RemoveMemberButton member={member} mutation={removal} />}
      <Dialog
        visible={isConfirmingDemotion}
        icon="key"
        title="Step down as owner?"
        message="You won't be able to manage the team or locks. Only another owner can change this back."
        confirmLabel="Step down"
        onConfirm={saveChanges}
        onCancel={() => setIsConfirmingDemotion(false)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !isFinished} />
    </Screen>
  );
}
