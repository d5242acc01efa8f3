import { formatPrintedDate, SAMPLE_BUSINESS_NAME, type PaperContent } from './paperContent';

export const PAYMENT_TERM_DAYS = 30;

export type Supplier = Pick<PaperContent, 'issuer' | 'issuerAddress' | 'accentColor' | 'lineItems'>;

export const SUPPLIERS = {
  fuel: {
    issuer: 'Tamarack Fuel Supply',
    issuerAddress: '410 Depot Road, Troutdale, OR 97060 | (503) 555-0142',
    accentColor: '#b45309',
    lineItems: [
      ['Diesel, 310 gallons', 1193.5],
      ['Exhaust fluid, 20 gallons', 66],
      ['Yard delivery', 25],
    ],
  },
  tires: {
    issuer: "O'Brien Tire & Brake",
    issuerAddress: '88 Foundry Street, Gresham, OR 97030 | (503) 555-0177',
    accentColor: '#b91c1c',
    lineItems: [
      ['Steer tires 295/75R22.5, two', 918],
      ['Mount and balance', 110],
      ['Brake inspection, truck 12', 145],
    ],
  },
  power: {
    issuer: 'Alder Valley Electric',
    issuerAddress: 'PO Box 2210, Portland, OR 97208 | (503) 555-0110',
    accentColor: '#047857',
    lineItems: [
      ['Warehouse electricity, 3,420 kWh', 434.34],
      ['Basic service charge', 38],
    ],
  },
  phone: {
    issuer: 'Bluejay Wireless',
    issuerAddress: '1900 Signal Way, Beaverton, OR 97005 | (503) 555-0163',
    accentColor: '#1d4ed8',
    lineItems: [
      ['Business plan, six lines', 210],
      ['Cab tablets, four', 60],
      ['Taxes and fees', 21.87],
    ],
  },
} satisfies Record<string, Supplier>;

export function createInvoice(
  supplier: Supplier,
  invoiceNumber: string,
  ageInDays: number,
): PaperContent {
  return {
    ...supplier,
    title: 'Invoice',
    fields: [
      ['Invoice number', invoiceNumber],
      ['Invoice date', formatPrintedDate(-ageInDays)],
      ['Due date', formatPrintedDate(PAYMENT_TERM_DAYS - ageInDays)],
      ['Bill to', `${SAMPLE_BUSINESS_NAME}, 27 Wharf Lane, Portland, OR 97217`],
    ],
    paragraphs: [
      `Payment is expected within ${PAYMENT_TERM_DAYS} days. Please write the invoice number on your check or transfer. Thank you for your business.`,
    ],
  };
}
