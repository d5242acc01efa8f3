import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import { useUploadQueue } from '../context/UploadQueueContext';
import { findDuplicateUris } from '../services/import/findDuplicateUris';
import { listIncludedFiles, type ImportPlan } from '../services/import/importPlan';
import { queryKeys } from './queryKeys';

const NO_URIS: ReadonlySet<string> = new Set();

export interface PlanDuplicates {
  /** The files that will be skipped because their folder has them or is about to. */
  uris: ReadonlySet<string>;
  isChecking: boolean;
  hasFailed: boolean;
}

/** Compares the files of `plan` with their folders in the background, and again after each edit. */
export function usePlanDuplicates({ groups, skipsDuplicates }: ImportPlan): PlanDuplicates {
  const api = useApi();
  const device = useDevice();
  const queue = useUploadQueue();
  const { data, isFetching, isError } = useQuery({
    queryKey: queryKeys.planDuplicates(
      groups.map((group) => ({
        destination: group.destination,
        uris: listIncludedFiles(group).map(({ file }) => file.uri),
      })),
    ),
    queryFn: ({ signal }) => findDuplicateUris({ api, device, queue }, groups, signal),
    enabled: skipsDuplicates,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!skipsDuplicates) return { uris: NO_URIS, isChecking: false, hasFailed: false };
  return { uris: data ?? NO_URIS, isChecking: isFetching, hasFailed: isError };
}
