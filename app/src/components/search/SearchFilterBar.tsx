import type { DocumentTypeFilter } from '@drawerful/contract';
import type { ReactElement } from 'react';
import type { SearchFilter } from '../../hooks/useSearchResults';
import { TYPE_FILTER_TEXTS } from '../documents/typeFilters';
import { DateRangeFilter } from '../filters/DateRangeFilter';
import { FilterBar } from '../filters/FilterBar';
import { OptionFilter, type FilterOption } from '../filters/OptionFilter';
import { FolderFilter } from './FolderFilter';

const TYPE_OPTIONS: FilterOption<DocumentTypeFilter>[] = [
  { value: 'scans', label: TYPE_FILTER_TEXTS.scans.label, icon: 'line-scan' },
  { value: 'pdfs', label: TYPE_FILTER_TEXTS.pdfs.label, icon: 'file-pdf-box' },
  { value: 'photos', label: TYPE_FILTER_TEXTS.photos.label, icon: 'image' },
  {
    value: 'bills',
    label: TYPE_FILTER_TEXTS.bills.label,
    icon: 'receipt-text',
    description: 'Papers with a due date',
  },
  {
    value: 'expiring',
    label: TYPE_FILTER_TEXTS.expiring.label,
    icon: 'calendar-alert',
    description: 'Papers with an expiry date',
  },
];

interface SearchFilterBarProps {
  filter: SearchFilter;
  /** Receives only the changed fields. An undefined value clears its field. */
  onChange(changes: SearchFilter): void;
}

export function SearchFilterBar({ filter, onChange }: SearchFilterBarProps): ReactElement {
  return (
    <FilterBar>
      <FolderFilter folderId={filter.folderId} onChange={(folderId) => onChange({ folderId })} />
      <OptionFilter
        title="Type"
        defaultOption={{ label: 'Any type', icon: 'file-document', value: undefined }}
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      <DateRangeFilter range={filter} onChange={({ from, to }) => onChange({ from, to })} />
    </FilterBar>
  );
}
