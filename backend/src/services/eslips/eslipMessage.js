import bwipjs from 'bwip-js';
import escapeHtml from 'escape-html';
import { getTranslator } from '../../locales/i18n.js';
import { sumBalances } from '../../utils/money.js';

// The padding is the blank margin that a scanner needs, and stays white in a mail app's dark mode.
const BARCODE_OPTIONS = {
  bcid: 'code39',
  scale: 3,
  height: 16,
  paddingwidth: 12,
  paddingheight: 6,
  backgroundcolor: 'FFFFFF',
};

/** @typedef {{ text: string, attachment?: { cid: string, filename: string, content: Buffer } }} Line */

const createLines = (...texts) => texts.map((text) => ({ text }));

async function createBarcodeLine(value, text, cid) {
  const content = await bwipjs.toBuffer({ ...BARCODE_OPTIONS, text: value });
  return { text, attachment: { cid, filename: `${cid}.png`, content } };
}

async function buildFeeLines(
  { id, year, quarter, balance, dueDate, status, barcode1, barcode2, barcode3 },
  feeIndex,
  t,
) {
  const barcodeLines = [barcode1, barcode2, barcode3]
    .filter(Boolean)
    .map((value, index) =>
      createBarcodeLine(value, t('barcode', { number: index + 1, value }), `barcode-${feeIndex + 1}-${index + 1}`),
    );
  return [
    ...createLines(
      t(quarter ? 'quarterlyFee' : 'annualFee', { year, quarter }),
      t('billNumber', { id }),
      t('amountDue', { balance }),
      t(status === 'overdue' ? 'pastDueDate' : 'dueDate', { dueDate }),
    ),
    ...(await Promise.all(barcodeLines)),
  ];
}

/** @param {Line} line */
function renderLine({ text, attachment }) {
  const image = attachment ? `<br><img src="cid:${attachment.cid}" alt="" height="58" style="max-width:100%"><br>` : '';
  return image + escapeHtml(text);
}

/**
 * Returns the `subject`, `text`, `html` and `attachments` of the e-slip for one vehicle's unpaid `fuelFees`.
 * No part may contain a link or a domain name, which mail apps turn into a link: scams imitate these messages.
 */
export async function buildEslipMessage({ kind, plate }, fuelFees, locale) {
  const t = getTranslator(locale, 'eslip');
  const feeParagraphs = await Promise.all(fuelFees.map((fuelFee, index) => buildFeeLines(fuelFee, index, t)));
  const attachments = feeParagraphs.flat().flatMap((line) => line.attachment ?? []);
  const instructionKey = attachments.length > 0 ? 'storePaymentInstructions' : 'paymentInstructions';
  const paragraphs = [
    createLines(t('introduction'), t(`vehicle.${kind}`, { plate })),
    ...feeParagraphs,
    createLines(t('total', { amount: sumBalances(fuelFees) })),
    createLines(t(instructionKey), t('scamWarning'), t('unrequestedNotice')),
  ];
  return {
    subject: t('subject', { plate }),
    text: paragraphs.map((lines) => lines.map((line) => line.text).join('\n')).join('\n\n'),
    html: paragraphs.map((lines) => `<p>${lines.map(renderLine).join('<br>')}</p>`).join('\n'),
    attachments,
  };
}
