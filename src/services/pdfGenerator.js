import { generatePDF } from 'react-native-html-to-pdf';

export const pdfGenerator = {
  /**
   * Resolves the path of a temporary US Letter PDF. On iOS a failed write
   * resolves too, a failed load never settles, and calls must not overlap.
   * Android ignores `padding`, so `html` must set `@page { margin: 36pt }`.
   */
  generatePdf: async html => {
    const { filePath } = await generatePDF({
      html,
      fileName: 'summary',
      width: 612,
      height: 792,
      padding: 36,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    return filePath;
  },
};
