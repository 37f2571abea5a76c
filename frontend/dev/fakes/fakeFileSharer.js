/** Opens the browser's print dialog, which can save a PDF, or downloads a CSV. */
export const fakeFileSharer = {
  async sharePdf({ html }) {
    const printWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    printWindow.addEventListener('load', () => printWindow.print());
  },
  async shareCsv({ text, fileName }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  deleteFiles: () => {},
};
