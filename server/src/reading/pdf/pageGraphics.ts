import { withMemory, type Pdfium } from '../../pages/decoder/pdfium';

const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FLOAT_BYTES = 4;
const MATRIX_BYTES = 6 * FLOAT_BYTES;

/** What a PDF page draws. */
export interface PageGraphics {
  objectCount: number;
  /** The fraction of the page that images cover, from 0 to 1. */
  imageCoverage: number;
  pathSegmentCount: number;
}

/** Returns the factor by which the object's matrix scales areas. */
function getAreaScale(library: Pdfium, object: number): number {
  return withMemory(library, MATRIX_BYTES, (pointer) => {
    if (!library.FPDFPageObj_GetMatrix(object, pointer)) return 0;
    const getElement = (index: number): number =>
      library.pdfium.getValue(pointer + index * FLOAT_BYTES, 'float');
    return Math.abs(getElement(0) * getElement(3) - getElement(1) * getElement(2));
  });
}

export function measureGraphics(library: Pdfium, page: number): PageGraphics {
  let imageArea = 0;
  let pathSegmentCount = 0;

  function visitObject(object: number, parentAreaScale: number): void {
    const type = library.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_PATH) {
      pathSegmentCount += library.FPDFPath_CountSegments(object);
    } else if (type === FPDF_PAGEOBJ_IMAGE) {
      // An image fills the unit square of its own coordinate space.
      imageArea += parentAreaScale * getAreaScale(library, object);
    } else if (type === FPDF_PAGEOBJ_FORM) {
      const areaScale = parentAreaScale * getAreaScale(library, object);
      const childCount = library.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < childCount; index += 1) {
        visitObject(library.FPDFFormObj_GetObject(object, index), areaScale);
      }
    }
  }

  const objectCount = library.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount; index += 1) {
    visitObject(library.FPDFPage_GetObject(page, index), 1);
  }
  const pageArea = library.FPDF_GetPageWidthF(page) * library.FPDF_GetPageHeightF(page);
  return { objectCount, imageCoverage: Math.min(1, imageArea / pageArea), pathSegmentCount };
}
