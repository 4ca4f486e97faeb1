import {darkColors} from '../../../stylesheets/tokens';
import {getTranslator} from '../../../translation';
import type {GuideContent} from '../content/guideContent';
import type {IllustratedStep} from '../images/renderStepImages';
import {
  LOGO_SVG,
  MIN_STEP_COUNT_FOR_CONTENTS,
  renderContents,
  renderDocument,
  renderIntro,
} from './markup';
import {createColorVariables, SHARED_STYLES} from './sharedStyles';
import {renderStepCard} from './stepCard';

const CARD_SIZES = {imageScale: 0.8, instructionFontSizePx: 16};

const GUIDE_STYLES = `${SHARED_STYLES}
body { max-width: 800px; margin: 0 auto; padding: 56px 24px 40px; }
.step { margin-top: 20px; padding: 19px; scroll-margin-top: 16px; }
.step:target { border-color: var(--primary); }
.contents { margin-top: 16px; }
.contents ol { columns: 2 280px; column-gap: 32px; }
.contents li { break-inside: avoid; }
.contents a { padding: 8px 0; font-size: 14px; }
.contents a:hover { color: var(--primary); }
footer { justify-content: center; margin-top: 32px; }
@media screen and (max-width: 560px) {
  body { padding: 28px 16px; }
  h1 { font-size: 25px; line-height: 32px; }
  .contents a { padding: 11px 0; }
  .step { display: block; margin-top: 16px; padding: 11px; }
  .heading h2 { font-size: 17px; }
  .tall .screen { width: 52%; margin: 12px auto 0; }
}
@media screen and (prefers-color-scheme: dark) {
  ${createColorVariables(darkColors)}
  html { color-scheme: dark; }
}
@page { margin: 14mm; }
@media print {
  body { max-width: none; padding: 0; }
  .contents a { padding: 4px 0; }
  .single .screen { max-width: calc(0.8 * var(--screenWidth)); }
  footer { margin-top: 16px; break-before: avoid; }
}`;

/** Returns one self-contained page with no script. */
export function renderHtmlGuide(
  guide: GuideContent,
  steps: IllustratedStep[],
): string {
  const {language} = guide;
  const contents =
    steps.length >= MIN_STEP_COUNT_FOR_CONTENTS
      ? renderContents(steps, language)
      : '';
  const cards = steps.map(step =>
    renderStepCard({step, ...CARD_SIZES}, language),
  );
  const body = `${renderIntro(guide)}
${contents}
<main>
${cards.join('\n')}
</main>
<footer>${LOGO_SVG}${getTranslator(language)('documents.madeWith')}</footer>`;
  return renderDocument(guide, GUIDE_STYLES, body);
}
