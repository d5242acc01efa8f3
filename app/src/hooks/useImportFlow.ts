import type { Cabinet } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { useMember, useScope } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { useUploadQueue } from '../context/UploadQueueContext';
import type { TreeEntry } from '../device/dragAndDrop';
import type { DropLocation, ImportPlan } from '../services/import/importPlan';
import type { ImportRecord } from '../services/import/importRecord';
import { createRecordScope } from '../services/records/recordScope';
import { showErrorToast, showInfoToast, showSuccessToast } from '../utils/toast';
import { queryKeys } from './queryKeys';

export interface ImportFlow {
  /** True while a tree is inspected, before its `plan` exists. */
  isInspecting: boolean;
  /** True while files are copied into the queue. */
  isCopying: boolean;
  /** The tree under review. */
  plan: ImportPlan | null;
  setPlan(plan: ImportPlan): void;
  /** Queues loose files at once, and opens the Import screen with a plan for a tree. */
  receiveEntries(entries: Promise<TreeEntry[]>, location: DropLocation): void;
  /** Resolves once the folders exist, and queues the files in the background. */
  confirmPlan(plan: ImportPlan): Promise<void>;
  cancelPlan(plan: ImportPlan): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const api = useApi();
  const device = useDevice();
  const scope = useScope();
  const queue = useUploadQueue();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { role, timeZone } = useMember();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [isInspecting, setIsInspecting] = useState(false);
  const [activeCopyCount, setActiveCopyCount] = useState(0);

  async function loadCabinet(): Promise<Cabinet> {
    return queryClient.getQueryData<Cabinet>(queryKeys.cabinet) ?? api.cabinet.getCabinet();
  }

  async function createPlan(entries: TreeEntry[], location: DropLocation): Promise<ImportPlan> {
    const { buildPlan, inspectEntries } = await import('../services/import');
    const context = { cabinet: await loadCabinet(), canCreateFolders: role === 'owner' };
    return buildPlan(await inspectEntries(device.files, entries), location, context);
  }

  /** Returns null after a failure, which it reports. */
  async function copyFiles(
    confirmedPlan: ImportPlan,
    folderIdsByPath: Map<string, string | null>,
  ): Promise<ImportRecord | null> {
    const service = await import('../services/import');
    const records = createRecordScope(device, scope);
    setActiveCopyCount((count) => count + 1);
    try {
      const dependencies = { api, device, queue, records, timeZone };
      const record = await service.runImport(dependencies, confirmedPlan, folderIdsByPath);
      service.pruneImportRecords(records, queue.getSnapshot() ?? []).catch(console.warn);
      return record;
    } catch (error) {
      showErrorToast(service.describeImportError(error));
      return null;
    } finally {
      setActiveCopyCount((count) => count - 1);
      service.releasePlan(device.files, confirmedPlan).catch(console.warn);
    }
  }

  async function importLooseFiles(entries: TreeEntry[], location: DropLocation): Promise<void> {
    const { createFolders, describeDrop } = await import('../services/import');
    const loosePlan = await createPlan(entries, location);
    const record = await copyFiles(loosePlan, await createFolders(api.cabinet, loosePlan.groups));
    if (!record) return;

    const folder = (await loadCabinet()).folders.find(({ id }) => id === location.folderId);
    const message = describeDrop(record, folder?.name ?? 'the Filing Basket');
    if (record.skippedFiles.length === 0) showSuccessToast(message);
    else showInfoToast(message, { label: 'Details', onPress: () => navigation.navigate('Import') });
  }

  async function reviewTree(entries: TreeEntry[], location: DropLocation): Promise<void> {
    navigation.navigate('Import');
    if (plan) return showInfoToast(`Import or cancel “${plan.name}” first.`);
    setIsInspecting(true);
    setPlan(await createPlan(entries, location).finally(() => setIsInspecting(false)));
  }

  async function routeEntries(entries: TreeEntry[], location: DropLocation): Promise<void> {
    if (entries.length === 0) return showInfoToast('That folder has no files.');
    const isTree = entries.some(({ directoryNames }) => directoryNames.length > 0);
    return isTree ? reviewTree(entries, location) : importLooseFiles(entries, location);
  }

  return {
    isInspecting,
    isCopying: activeCopyCount > 0,
    plan,
    setPlan,
    receiveEntries(pendingEntries, location) {
      pendingEntries
        .then((entries) => routeEntries(entries, location))
        .catch((error: unknown) => showErrorToast(getErrorMessage(error)));
    },
    async confirmPlan(confirmedPlan) {
      const { createFolders } = await import('../services/import');
      const folderIdsByPath = await createFolders(api.cabinet, confirmedPlan.groups).finally(
        () => void queryClient.invalidateQueries({ queryKey: queryKeys.cabinet }),
      );
      setPlan(null);
      void copyFiles(confirmedPlan, folderIdsByPath);
    },
    async cancelPlan(cancelledPlan) {
      const { releasePlan } = await import('../services/import');
      setPlan(null);
      await releasePlan(device.files, cancelledPlan);
    },
  };
}
