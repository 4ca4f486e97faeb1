import {escape as escapeHtml} from 'es-toolkit';
import {getTranslator} from '../../../../translation';
import type {GuideContent} from '../../content/guideContent';
import type {IllustratedStep} from '../../images/renderStepImages';
import {LOGO_SVG, renderContents, renderDocument, renderIntro} from '../markup';
import {METRICS, SHARED_STYLES} from '../sharedStyles';
import {renderStepCard} from '../stepCard';
import {CONTENTS_COLUMN_COUNT, paginateManual, type Block} from './paginate';
import {
  getPageGeometry,
  PAGE_MARGIN_PX,
  type PageGeometry,
  type Paper,
} from './paper';

function createManualStyles({
  sheetWidthPx,
  pageHeightPx,
  contentSize,
}: PageGeometry): string {
  const {cardGap, contentsRowHeight} = METRICS;
  return `${SHARED_STYLES}
@page { margin: 0; }
body { width: ${sheetWidthPx}px; }
.page { position: relative; width: ${contentSize.width}px; height: ${pageHeightPx}px; margin: 0 auto; padding-top: ${PAGE_MARGIN_PX}px; overflow: hidden; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
.page > * + * { margin-top: ${cardGap}px; }
.contents ol { display: grid; grid-auto-flow: column; grid-template: repeat(var(--rowCount), ${contentsRowHeight}px) / repeat(${CONTENTS_COLUMN_COUNT}, minmax(0, 1fr)); column-gap: 32px; }
.contents a { padding-top: 4px; font-size: 13px; }
.contents small { color: var(--secondaryText); font-size: inherit; }
.contents span, footer span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
footer { position: absolute; right: 0; bottom: 0; left: 0; }
footer span { flex: 1; text-align: left; }
footer small { flex: none; font-size: inherit; }`;
}

function findPageNumber(pages: Block[][], stepNumber: number): number {
  const pageIndex = pages.findIndex(blocks =>
    blocks.some(
      block => block.kind === 'step' && block.card.step.number === stepNumber,
    ),
  );
  return pageIndex + 1;
}

function renderBlock(
  block: Block,
  guide: GuideContent,
  pages: Block[][],
): string {
  switch (block.kind) {
    case 'intro':
      return renderIntro(guide);
    case 'contents': {
      const entries = block.steps.map(({number, title}) => ({
        number,
        title,
        pageNumber: findPageNumber(pages, number),
      }));
      // WebKit ignores CSS columns when it prints, so the list is a grid with explicit rows.
      const rowCount = Math.ceil(entries.length / CONTENTS_COLUMN_COUNT);
      const contents = renderContents(entries, guide.language);
      return `<div style="--rowCount: ${rowCount}">${contents}</div>`;
    }
    case 'step':
      return renderStepCard(block.card, guide.language);
  }
}

function renderFooter(
  guide: GuideContent,
  number: number,
  total: number,
): string {
  const pageLabel = getTranslator(guide.language)('documents.pageNumber', {
    number,
    total,
  });
  const title = escapeHtml(guide.title);
  return `<footer>${LOGO_SVG}<span dir="auto">${title}</span> <small>${pageLabel}</small></footer>`;
}

/**
 * Returns the HTML that the PDF writer prints. It consists of fixed-height pages,
 * because web views neither number pages nor reliably keep a card on one.
 */
export function renderManualHtml(
  guide: GuideContent,
  steps: IllustratedStep[],
  paper: Paper,
): string {
  const geometry = getPageGeometry(paper);
  const pages = paginateManual(guide.title, steps, geometry.contentSize);
  const renderedPages = pages.map(
    (blocks, pageIndex) => `<div class="page">
${blocks.map(block => renderBlock(block, guide, pages)).join('\n')}
${renderFooter(guide, pageIndex + 1, pages.length)}
</div>`,
  );
  return renderDocument(
    guide,
    createManualStyles(geometry),
    renderedPages.join('\n'),
  );
}
