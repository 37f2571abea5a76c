const numberFormat = new Intl.NumberFormat('en-US');

/** NT$2,500, in both languages. */
export const formatMoney = (amount) => `NT$${numberFormat.format(amount)}`;

/** @param {{ amount: number }[]} rows */
export const sumAmounts = (rows) => rows.reduce((total, row) => total + row.amount, 0);

/** @param {{ balance: number }[]} bills */
export const sumBalances = (bills) => bills.reduce((total, bill) => total + bill.balance, 0);
