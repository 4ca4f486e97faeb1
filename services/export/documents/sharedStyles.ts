import {lightColors, radii, type Colors} from '../../../stylesheets/tokens';
import interSubset from './interSubset.json';

/** CSS pixels. The manual computes its page breaks from the same values. */
export const METRICS = {
  titleFontSize: 32,
  titleLineHeight: 40,
  /** Everything in the guide's header below the title. */
  summaryHeight: 59,
  /** Includes the border. */
  cardInset: 16,
  cardGap: 16,
  numberBoxSize: 32,
  /** The width of a card's heading that the number box, the time and their gaps take. */
  headingReservedWidth: 120,
  stepTitleFontSize: 20,
  stepTitleLineHeight: 26,
  instructionMargin: 8,
  instructionLineHeightFactor: 1.5,
  imageMargin: 12,
  contentsHeadingHeight: 32,
  contentsRowHeight: 28,
};

const CARD_PADDING_PX = METRICS.cardInset - 1;

const HEADING_PADDING_PX =
  (METRICS.numberBoxSize - METRICS.stepTitleLineHeight) / 2;

const COLOR_NAMES = [
  'primary',
  'onPrimary',
  'primaryContainer',
  'background',
  'surface',
  'text',
  'secondaryText',
  'outline',
] as const;

export function createColorVariables(colors: Colors): string {
  const declarations = COLOR_NAMES.map(name => `--${name}: ${colors[name]};`);
  return `:root { ${declarations.join(' ')} }`;
}

const LIGHT_COLOR_VARIABLES = createColorVariables(lightColors);

const FONT_FACES = Object.entries(interSubset)
  .map(
    ([weight, base64]) =>
      `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/woff2;base64,${base64}) format("woff2"); }`,
  )
  .join('\n');

/** The rules that the HTML guide and the PDF manual have in common. */
export const SHARED_STYLES = `${FONT_FACES}
${LIGHT_COLOR_VARIABLES}
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; text-size-adjust: 100%; }
body { background: var(--background); color: var(--text); font: 16px/1.5 Inter, -apple-system, Roboto, "Segoe UI", sans-serif; overflow-wrap: anywhere; }
ol { list-style: none; }
a { color: inherit; text-decoration: none; }
.intro { padding-bottom: 20px; border-bottom: 3px solid var(--primary); }
h1 { font-size: ${METRICS.titleFontSize}px; line-height: ${METRICS.titleLineHeight}px; letter-spacing: -0.02em; }
.summary { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; color: var(--secondaryText); font-size: 13px; line-height: 24px; }
.pill { padding: 0 10px; border-radius: 12px; background: var(--primaryContainer); color: var(--primary); font-weight: 700; }
.contents h2 { color: var(--primary); font-size: 14px; line-height: ${METRICS.contentsHeadingHeight}px; }
.contents a { display: flex; gap: 8px; border-top: 1px solid var(--outline); }
.contents b { flex: none; min-width: 24px; color: var(--primary); }
.contents span { flex: 1; min-width: 0; }
.step { display: grid; grid-template: "text text" auto "zoom screen" 1fr / var(--columns); column-gap: ${METRICS.cardGap}px; align-items: start; padding: ${CARD_PADDING_PX}px; border: 1px solid var(--outline); border-radius: ${radii.card}px; background: var(--surface); break-inside: avoid; }
.step.tall { grid-template-areas: "text screen" "zoom screen"; }
.step.single { display: block; }
.text { grid-area: text; }
.heading { display: flex; align-items: flex-start; gap: 12px; }
.number { flex: none; min-width: ${METRICS.numberBoxSize}px; padding: 0 4px; border-radius: ${radii.control}px; background: var(--primary); color: var(--onPrimary); font-weight: 700; line-height: ${METRICS.numberBoxSize}px; text-align: center; }
.heading h2 { flex: 1; min-width: 0; padding: ${HEADING_PADDING_PX}px 0; font-size: ${METRICS.stepTitleFontSize}px; line-height: ${METRICS.stepTitleLineHeight}px; letter-spacing: -0.01em; }
.time { flex: none; color: var(--secondaryText); font-size: 13px; line-height: ${METRICS.numberBoxSize}px; }
.number, .time, .contents b, .contents small { font-variant-numeric: tabular-nums; }
.instruction { margin-top: ${METRICS.instructionMargin}px; line-height: ${METRICS.instructionLineHeightFactor}; white-space: pre-line; unicode-bidi: plaintext; }
.step img { display: block; width: 100%; height: auto; }
.zoom, .screen { margin-top: ${METRICS.imageMargin}px; border: 1px solid var(--outline); border-radius: ${radii.control}px; }
.zoom { grid-area: zoom; position: relative; width: 100%; overflow: hidden; }
.zoom img { position: absolute; }
.screen { grid-area: screen; }
.single .screen { max-width: var(--screenWidth); margin-inline: auto; }
.tall .screen { margin-top: 0; }
footer { display: flex; align-items: center; gap: 8px; color: var(--secondaryText); font-size: 12px; }
footer svg { flex: none; color: var(--primary); }`;
