import type {Size} from '../../../../models';

export type Paper = {widthPt: number; heightPt: number};

// Whole points, because the Android PDF writer truncates fractions.
export const A4: Paper = {widthPt: 595, heightPt: 842};
export const LETTER: Paper = {widthPt: 612, heightPt: 792};

/** The regions whose default paper size is Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

/** Chromium prints 96 CSS pixels per inch. WebKit does too when it shrinks a page of that width to fit. */
const PIXELS_PER_POINT = 96 / 72;

/** WebKit's scale when it does not shrink. A page box of this scale fits the sheet in both engines. */
const MIN_PIXELS_PER_POINT = 1.25;

/** Absorbs each engine's rounding of the sheet size, which would otherwise add a blank page. */
const ROUNDING_ALLOWANCE_PX = 2;

export const PAGE_MARGIN_PX = 48;
const FOOTER_HEIGHT_PX = 32;

export type PageGeometry = {
  sheetWidthPx: number;
  /** From the top of the sheet to the bottom of the footer. The rest of the sheet is the bottom margin. */
  pageHeightPx: number;
  contentSize: Size;
};

export function getPaper(regionCode: string): Paper {
  return LETTER_REGION_CODES.includes(regionCode.toUpperCase()) ? LETTER : A4;
}

export function getPageGeometry({widthPt, heightPt}: Paper): PageGeometry {
  const sheetWidthPx = Math.floor(widthPt * PIXELS_PER_POINT);
  const pageHeightPx =
    Math.floor(heightPt * MIN_PIXELS_PER_POINT) - ROUNDING_ALLOWANCE_PX;
  return {
    sheetWidthPx,
    pageHeightPx,
    contentSize: {
      // Both sizes use the text width of A4, so that a card has the same layout on both.
      width: Math.floor(A4.widthPt * PIXELS_PER_POINT) - 2 * PAGE_MARGIN_PX,
      height: pageHeightPx - PAGE_MARGIN_PX - FOOTER_HEIGHT_PX,
    },
  };
}
