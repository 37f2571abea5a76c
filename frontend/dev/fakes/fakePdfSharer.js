/** Opens the browser's print dialog, which can save a PDF. */
export const fakePdfSharer = {
  async sharePdf({ html }) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow.addEventListener('load', () => printWindow.print());
  },
  deletePdfs: () => {},
};
