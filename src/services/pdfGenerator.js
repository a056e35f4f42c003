import { generatePDF } from 'react-native-html-to-pdf';

export const pdfGenerator = {
  /**
   * Resolves the path of a temporary US Letter PDF. On iOS a failed write
   * resolves too, a failed load never settles, and calls must not overlap.
   * Android ignores `padding`, so `html` must set `@page { margin: 36pt }`.
   * iOS prints no CSS backgrounds: the library would apply that option to
   * WebKit off the main thread.
   */
  generatePdf: async html => {
    const { filePath } = await generatePDF({
      html,
      fileName: 'document',
      width: 612,
      height: 792,
      padding: 36,
      bgColor: '#FFFFFF',
    });
    return filePath;
  },
};
