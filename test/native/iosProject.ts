import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';

/** Every path in this module is relative to this directory. */
export const IOS_DIRECTORY = path.join(import.meta.dirname, '../../app/ios');

registerDynamicLanguage({ swift });

export const project = XcodeProject.open(
  path.join(IOS_DIRECTORY, 'Drawerful.xcodeproj/project.pbxproj'),
).rootObject;

export function readTextFile(filePath: string) {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return plist.parse(readTextFile(filePath));
}

export function listSwiftFiles(...directories: string[]) {
  return directories.flatMap((directory) =>
    readdirSync(path.join(IOS_DIRECTORY, directory))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => `${directory}/${fileName}`),
  );
}

export function getTarget(targetName: string) {
  const target = project.props.targets.find(({ props }) => props.name === targetName);
  if (!target) throw new Error(`The project has no target "${targetName}".`);
  return target;
}

export function getBuildPhase(targetName: string, isa: string) {
  return getTarget(targetName).props.buildPhases.find(({ props }) => props.isa === isa);
}

export function listBuildPhaseFiles(targetName: string, isa: string) {
  return getBuildPhase(targetName, isa).props.files.map(({ props }) =>
    path.relative(IOS_DIRECTORY, props.fileRef.getRealPath()),
  );
}

export function getBuildSettings(targetName: string, configurationName: string) {
  const { buildConfigurations } = getTarget(targetName).props.buildConfigurationList.props;
  const configuration = buildConfigurations.find(({ props }) => props.name === configurationName);
  return configuration.props.buildSettings;
}

function parseSwift(source: string) {
  return parse('swift', source).root();
}

/** Returns the 1-based lines of unrecognized nodes and of tokens that the parser had to insert. */
export function listSyntaxErrorLines(source: string) {
  const nodes = parseSwift(source).findAll({
    rule: { any: [{ kind: 'ERROR' }, { pattern: '$NODE', has: { regex: '^$' } }] },
  });
  return nodes.map((node) => node.range().start.line + 1);
}

/** Returns the source text of the initial value of the Swift property or variable `name`. */
export function getSwiftExpression(filePath: string, name: string) {
  const declaration = parseSwift(readTextFile(filePath)).find({
    rule: { kind: 'property_declaration', has: { field: 'name', regex: `^${name}$` } },
  });
  if (!declaration) throw new Error(`${filePath} declares no property "${name}".`);
  return declaration.field('value').text();
}

/** Returns the contents of the string literals in the Swift `source`. */
export function listSwiftStrings(source: string) {
  const literals = parseSwift(source).findAll({ rule: { kind: 'line_string_literal' } });
  return literals.map((literal) => literal.text().slice(1, -1));
}

export function getSwiftString(filePath: string, name: string) {
  return JSON.parse(getSwiftExpression(filePath, name));
}

export function getSwiftNumber(filePath: string, name: string) {
  return Number(getSwiftExpression(filePath, name).replaceAll('_', ''));
}

/** Reads a constant from app/src/device/phone, whose modules need a device to be imported. */
export function getTypeScriptString(fileName: string, name: string) {
  const source = readTextFile(`../src/device/phone/${fileName}`);
  const declaration = parse('TypeScript', source).root().find(`const ${name} = $VALUE`);
  if (!declaration) throw new Error(`${fileName} declares no constant "${name}".`);
  return declaration.getMatch('VALUE').text().slice(1, -1);
}
