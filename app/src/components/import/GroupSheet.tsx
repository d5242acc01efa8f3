import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import type { ImportFile, ImportGroup } from '../../services/import/importPlan';
import { formatCount, formatFileSize, joinDetails } from '../../utils/format';
import { Button, OptionRow, SectionHeading, Sheet, SwitchRow } from '../common';
import { describeDestination } from './describeDestination';
import { DestinationEditor } from './DestinationEditor';
import { getGroupTitle } from './GroupRow';
import { IncrementalList } from './IncrementalList';

interface GroupSheetProps {
  isVisible: boolean;
  group: ImportGroup;
  cabinet: Cabinet;
  duplicateUris: ReadonlySet<string>;
  onChange(group: ImportGroup): void;
  onClose(): void;
}

export function GroupSheet({
  isVisible,
  group,
  cabinet,
  duplicateUris,
  onChange,
  onClose,
}: GroupSheetProps): ReactElement {
  const hasSensitiveAccess = useHasSensitiveAccess();
  const { isSensitiveFolder } = describeDestination(group.destination, cabinet);
  const isSensitive = group.sensitive || isSensitiveFolder;
  const sensitiveNameCount = group.files.filter(({ hasSensitiveName }) => hasSensitiveName).length;

  function describeSensitivity(): string {
    if (isSensitiveFolder) return 'Every paper in this folder is sensitive.';
    return hasSensitiveAccess
      ? 'Only owners and people allowed sensitive papers will see these.'
      : "Once these are filed as sensitive, you won't see them yourself.";
  }

  function toggleFile(toggledFile: ImportFile): void {
    const files = group.files.map((file) =>
      file === toggledFile ? { ...file, isIncluded: !file.isIncluded } : file,
    );
    onChange({ ...group, files });
  }

  return (
    <Sheet
      visible={isVisible}
      title={getGroupTitle(group)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <DestinationEditor
        destination={group.destination}
        cabinet={cabinet}
        onChange={(destination) => onChange({ ...group, destination, hasCustomDestination: true })}
      />
      <SwitchRow
        label="Sensitive"
        description={describeSensitivity()}
        value={isSensitive}
        disabled={isSensitiveFolder}
        onValueChange={(sensitive) => onChange({ ...group, sensitive })}
      />
      {!isSensitive && sensitiveNameCount > 0 && (
        <SwitchRow
          label={`Mark ${formatCount(sensitiveNameCount, 'file')} sensitive`}
          description="For names that mention HR, payroll, medical, I-9 or legal."
          value={group.marksSensitiveNames}
          onValueChange={(marksSensitiveNames) => onChange({ ...group, marksSensitiveNames })}
        />
      )}
      <SectionHeading title="Files to import" />
      <IncrementalList
        items={group.files}
        renderItem={(file) => (
          <OptionRow
            key={file.file.uri}
            multiple
            label={file.name}
            description={joinDetails([
              formatFileSize(file.bytes),
              duplicateUris.has(file.file.uri) && 'Already there, will be skipped',
              !isSensitive && group.marksSensitiveNames && file.hasSensitiveName && 'Sensitive',
            ])}
            selected={file.isIncluded}
            onPress={() => toggleFile(file)}
          />
        )}
      />
    </Sheet>
  );
}
