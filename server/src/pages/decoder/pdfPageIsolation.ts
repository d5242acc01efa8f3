import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';

const RESOURCES = PDFName.of('Resources');
const NAME_TOKEN_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;

/** The other entries, such as annotations and article beads, can refer to other pages. */
const DRAWING_ENTRIES = new Set([
  'Type',
  'Parent',
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
  'Contents',
  'Resources',
  'Group',
]);

/** A page, form, pattern or Type 3 font: content streams, and the dictionary with their resources. */
interface ContentOwner {
  dictionary: PDFDict;
  streams: PDFRawStream[];
}

function getEntry(object: PDFObject | undefined, key: string): PDFObject | undefined {
  return object instanceof PDFDict ? object.lookup(PDFName.of(key)) : undefined;
}

/** Resolves a stream, or the streams in an array or a dictionary. */
function listStreams(object: PDFObject | undefined): PDFRawStream[] {
  let candidates = [object];
  if (object instanceof PDFArray) {
    candidates = object.asArray().map((_, index) => object.lookup(index));
  } else if (object instanceof PDFDict) {
    candidates = object.keys().map((key) => object.lookup(key));
  }
  return candidates.filter((candidate) => candidate instanceof PDFRawStream);
}

function listNames(streams: PDFRawStream[]): PDFName[] {
  return streams.flatMap((stream) => {
    const content = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
    return Array.from(content.matchAll(NAME_TOKEN_PATTERN), ([, name = '']) => PDFName.of(name));
  });
}

/** Returns the content that drawing with `resource` executes, if there is any. */
function findContentOwner(resource: PDFObject | undefined): ContentOwner | undefined {
  if (resource instanceof PDFRawStream) {
    const isForm = getEntry(resource.dict, 'Subtype') === PDFName.of('Form');
    const isPattern = resource.dict.has(PDFName.of('PatternType'));
    return isForm || isPattern ? { dictionary: resource.dict, streams: [resource] } : undefined;
  }
  if (!(resource instanceof PDFDict)) return undefined;
  const glyphs = getEntry(resource, 'CharProcs');
  if (glyphs) return { dictionary: resource, streams: listStreams(glyphs) };
  const softMaskForm = getEntry(getEntry(resource, 'SMask'), 'G');
  return softMaskForm instanceof PDFRawStream ? findContentOwner(softMaskForm) : undefined;
}

/** Replaces the owner's resource dictionary, which may be shared, with the entries that it uses. */
function pruneResources({ dictionary, streams }: ContentOwner, visited: Set<PDFDict>): void {
  const resources = dictionary.lookup(RESOURCES);
  if (!(resources instanceof PDFDict) || visited.has(dictionary)) return;
  visited.add(dictionary);

  const prunedResources = resources.clone();
  const categories = resources.keys().flatMap((key) => {
    const allEntries = resources.lookup(key);
    // Default color spaces apply without being named, and hold no page content.
    if (!(allEntries instanceof PDFDict) || key === PDFName.of('ColorSpace')) return [];
    const usedEntries = PDFDict.withContext(dictionary.context);
    prunedResources.set(key, usedEntries);
    return [{ allEntries, usedEntries }];
  });

  // The set grows during iteration: content without resources of its own uses its parent's.
  const usedNames = new Set(listNames(streams));
  for (const name of usedNames) {
    for (const { allEntries, usedEntries } of categories) {
      const entry = allEntries.get(name);
      if (!entry) continue;
      usedEntries.set(name, entry);
      const child = findContentOwner(allEntries.lookup(name));
      if (child?.dictionary.has(RESOURCES)) pruneResources(child, visited);
      else if (child) listNames(child.streams).forEach((childName) => usedNames.add(childName));
    }
  }
  dictionary.set(RESOURCES, prunedResources);
}

/**
 * Removes every reference from `page` to objects that it does not draw. Many PDF writers share one
 * resource dictionary among all pages, so a plain copy would include the other pages' images.
 */
export function isolatePage({ node }: PDFPage): void {
  for (const key of node.keys()) {
    if (!DRAWING_ENTRIES.has(key.decodeText())) node.delete(key);
  }
  pruneResources({ dictionary: node, streams: listStreams(getEntry(node, 'Contents')) }, new Set());
}
