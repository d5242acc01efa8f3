import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser } from '@xmldom/xmldom';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../app');
const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main');

registerDynamicLanguage({ kotlin });

/** `filePath` is relative to app/. */
export function readAppFile(filePath: string) {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

/** Here and below, paths are relative to the Android main source set. */
export function listSourceFiles(extension: string) {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
  return filePaths.filter((filePath) => filePath.endsWith(extension));
}

export function readSourceFile(filePath: string) {
  return readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
}

function parseKotlin(source: string) {
  return parse('kotlin', source).root();
}

/** Returns the text of the nodes that the parser could not recognize. */
export function listSyntaxErrors(source: string) {
  const errorNodes = parseKotlin(source).findAll({ rule: { kind: 'ERROR' } });
  return errorNodes.map((node) => node.text());
}

/** Returns the source text of the value of the Kotlin property `name`. */
export function getKotlinConstant(filePath: string, name: string) {
  const declaration = parseKotlin(readSourceFile(filePath)).find({
    rule: {
      kind: 'property_declaration',
      has: { kind: 'variable_declaration', regex: `^${name}$` },
    },
  });
  if (!declaration) throw new Error(`${filePath} declares no property "${name}".`);
  const children = declaration.children();
  return children[children.findIndex((child) => child.text() === '=') + 1].text();
}

export function parseXmlFile(filePath: string) {
  const parser = new DOMParser({
    errorHandler(_level, message) {
      throw new Error(`${filePath}: ${message}`);
    },
  });
  return parser.parseFromString(readSourceFile(filePath), 'text/xml').documentElement;
}

export function listElements(parent: Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the non-empty values of `attributeName` on the `tagName` descendants of `parent`. */
export function listAttributeValues(parent: Element, tagName: string, attributeName: string) {
  return listElements(parent, tagName).flatMap(
    (element) => element.getAttribute(attributeName) || [],
  );
}

/** Returns the resources that the project defines, as "type/name". */
export function listDefinedResources() {
  const filePaths = [...listSourceFiles('.xml'), ...listSourceFiles('.png')];
  return filePaths.flatMap((filePath) => {
    const { dir, name } = path.parse(filePath);
    const [resourceType] = path.basename(dir).split('-');
    if (resourceType !== 'values') return [`${resourceType}/${name}`];
    const elements = listElements(parseXmlFile(filePath), '*');
    return elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  });
}
