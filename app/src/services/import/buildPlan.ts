import { getNameFromFileName, type Cabinet } from '@drawerful/contract';
import { formatCount } from '../../utils/format';
import {
  findNearestFolder,
  proposeDestination,
  type Mapping,
  type PlanContext,
} from './destinations';
import type { DropLocation, ImportFile, ImportGroup, ImportPlan, RootLevel } from './importPlan';
import type { Inspection } from './inspectEntries';
import { findByName, isSensitiveName, joinLevels } from './pathRules';

function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const collator = new Intl.Collator('en-US', { numeric: true });
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => collator.compare(left.key, right.key))
    .map(({ item }) => item);
}

function listNamesAtDepth(files: ImportFile[], depth: number): string[] {
  return [...new Set(files.flatMap(({ directoryNames }) => directoryNames[depth] ?? []))];
}

function detectRootLevel(
  files: ImportFile[],
  location: DropLocation,
  { drawers, folders }: Cabinet,
): RootLevel {
  const rootNames = listNamesAtDepth(files, 0);
  const childNames = listNamesAtDepth(files, 1);
  if (rootNames.some((name) => findByName(drawers, name))) return 'drawer';
  if (location.drawerId !== undefined || childNames.length === 0) return 'folder';
  const joinedNames = new Set(files.map(({ directoryNames }) => joinLevels(directoryNames)));
  if ([...rootNames, ...joinedNames].some((name) => findByName(folders, name))) return 'folder';
  return childNames.some((name) => findByName(drawers, name)) ? 'cabinet' : 'drawer';
}

function formatPlanName({ acceptedFiles, refusedFiles }: Inspection): string {
  const paths = [...acceptedFiles, ...refusedFiles].map(({ path }) => path);
  const [firstName = '', ...otherNames] = new Set(paths.map((path) => path.split('/')[0]));
  if (otherNames.length === 0) return firstName;
  return `${firstName} and ${formatCount(otherNames.length, 'other')}`;
}

function isSensitivePath(directoryNames: string[], mapping: Mapping, cabinet: Cabinet): boolean {
  return (
    directoryNames.some(isSensitiveName) ||
    findNearestFolder(directoryNames, mapping, cabinet)?.sensitive === true
  );
}

function groupFiles(files: ImportFile[], mapping: Mapping, context: PlanContext): ImportGroup[] {
  const groupsByPath = new Map<string, ImportGroup>();
  for (const file of files) {
    const { directoryNames } = file;
    const path = directoryNames.join('/');
    const group: ImportGroup = groupsByPath.get(path) ?? {
      path,
      directoryNames,
      files: [],
      destination: proposeDestination(directoryNames, mapping, context),
      hasCustomDestination: false,
      sensitive: isSensitivePath(directoryNames, mapping, context.cabinet),
      marksSensitiveNames: true,
    };
    group.files.push(file);
    groupsByPath.set(path, group);
  }
  return sortByKey([...groupsByPath.values()], ({ path }) => path);
}

export function buildPlan(
  inspection: Inspection,
  location: DropLocation,
  context: PlanContext,
): ImportPlan {
  // The first of identical files is kept. Without extensions, "Same" sorts before "Same copy".
  const files = sortByKey(inspection.acceptedFiles, ({ name }) => getNameFromFileName(name));
  const mapping = { location, rootLevel: detectRootLevel(files, location, context.cabinet) };
  return {
    ...mapping,
    name: formatPlanName(inspection),
    groups: groupFiles(files, mapping, context),
    refusedFiles: inspection.refusedFiles,
    skipsDuplicates: true,
  };
}

/** Proposes destinations again, except those that the user chose. It clears no sensitive mark. */
export function changeRootLevel(
  plan: ImportPlan,
  rootLevel: RootLevel,
  context: PlanContext,
): ImportPlan {
  const mapping = { location: plan.location, rootLevel };
  const groups = plan.groups.map((group) => {
    if (group.hasCustomDestination) return group;
    const nearestFolder = findNearestFolder(group.directoryNames, mapping, context.cabinet);
    return {
      ...group,
      destination: proposeDestination(group.directoryNames, mapping, context),
      sensitive: group.sensitive || nearestFolder?.sensitive === true,
    };
  });
  return { ...plan, rootLevel, groups };
}
