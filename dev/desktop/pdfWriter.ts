import type {PdfWriter} from '../../services/interfaces';
import {launchChromium} from './chromium';

const POINTS_PER_INCH = 72;

export const desktopPdfWriter: PdfWriter = {
  async writePdf({html, outputPath, pageWidthPt, pageHeightPt}) {
    const browser = await launchChromium();
    try {
      const page = await browser.newPage({offline: true});
      await page.setContent(html, {timeout: 0});
      await page.pdf({
        path: outputPath,
        width: `${pageWidthPt / POINTS_PER_INCH}in`,
        height: `${pageHeightPt / POINTS_PER_INCH}in`,
        printBackground: true,
      });
    } finally {
      await browser.close();
    }
  },
};
