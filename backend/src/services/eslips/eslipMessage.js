import { formatMoney } from '../../utils/money.js';

// Neither text may contain a link or a domain name, which mail apps turn into a link: scams imitate these messages.
const TEMPLATES = {
  zh: {
    vehicleKinds: { car: '汽車', motorcycle: '機車' },
    formatSubject: (plate) => `公路養管費（原汽燃費）電子繳款單 ${plate}`,
    formatIntroduction: (vehicleName) => `你好，這是你在路伴申請的電子繳款單。\n車輛：${vehicleName}`,
    formatFee: ({ id, year, quarter, balance, dueDate, status }) => [
      quarter ? `${year} 年第 ${quarter} 季公路養管費` : `${year} 年公路養管費`,
      `繳款單號：${id}`,
      `應繳金額：${formatMoney(balance)}`,
      `繳納期限：${dueDate}${status === 'overdue' ? '（已逾期）' : ''}`,
    ],
    formatTotal: (amount) => `合計：${formatMoney(amount)}`,
    closingLines: [
      '請自行開啟路伴 App 繳納，或到監理站憑繳款單號辦理。',
      '這封信不含任何連結。要求點連結繳費的簡訊或郵件都是詐騙，請撥 165 查證。',
      '如果你沒有申請，請忽略這封信。',
    ],
  },
  en: {
    vehicleKinds: { car: 'Car', motorcycle: 'Motorcycle' },
    formatSubject: (plate) => `Fuel fee e-slip for ${plate}`,
    formatIntroduction: (vehicleName) => `Here is the e-slip that you requested in Luban.\nVehicle: ${vehicleName}`,
    formatFee: ({ id, year, quarter, balance, dueDate, status }) => [
      quarter ? `Fuel fee ${year} Q${quarter}` : `Fuel fee ${year}`,
      `Bill number: ${id}`,
      `Amount due: ${formatMoney(balance)}`,
      `Due date: ${dueDate}${status === 'overdue' ? ' (overdue)' : ''}`,
    ],
    formatTotal: (amount) => `Total: ${formatMoney(amount)}`,
    closingLines: [
      'To pay, open the Luban app yourself, or give the bill number at a vehicle office.',
      'This email has no links. A text or email that asks you to pay through a link is a scam: call 165.',
      'If you did not request this, please ignore it.',
    ],
  },
};

/** Returns the `subject` and plain `text` of the e-slip for one vehicle's unpaid `fuelFees`. */
export function buildEslipMessage({ kind, plate }, fuelFees, locale) {
  const template = TEMPLATES[locale];
  const paragraphs = [
    template.formatIntroduction(`${template.vehicleKinds[kind]} ${plate}`),
    ...fuelFees.map((fuelFee) => template.formatFee(fuelFee).join('\n')),
    template.formatTotal(fuelFees.reduce((total, fuelFee) => total + fuelFee.balance, 0)),
    template.closingLines.join('\n'),
  ];
  return { subject: template.formatSubject(plate), text: paragraphs.join('\n\n') };
}
