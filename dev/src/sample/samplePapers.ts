import type { DefaultFolderName } from '@drawerful/contract';
import { createInvoice, PAYMENT_TERM_DAYS, SUPPLIERS, type Supplier } from './invoices';
import { formatPrintedDate, SAMPLE_BUSINESS_NAME, type PaperContent } from './paperContent';

export interface SamplePaper {
  /** Blank for the default name. */
  name: string;
  /** Null for the Filing Basket. */
  folderName: DefaultFolderName | null;
  /** A "scan" is uploaded as JPEGs; a "web" upload as PDFs. */
  source: 'scan' | 'web';
  ageInDays: number;
  dueInDays?: number;
  expiresInDays?: number;
  pages: PaperContent[];
}

const LETTERHEAD = {
  issuer: SAMPLE_BUSINESS_NAME,
  issuerAddress: '27 Wharf Lane, Portland, OR 97217 | (503) 555-0100',
  accentColor: '#5b21b6',
};
const INSURER = {
  issuer: 'Stonebridge Mutual',
  issuerAddress: '600 Harbor Plaza, Seattle, WA 98104 | (206) 555-0134',
  accentColor: '#0e7490',
};

function createBill(supplier: Supplier, invoiceNumber: string, ageInDays: number): SamplePaper {
  return {
    name: `${supplier.issuer} invoice ${invoiceNumber}`,
    folderName: 'AP',
    source: 'web',
    ageInDays,
    dueInDays: PAYMENT_TERM_DAYS - ageInDays,
    pages: [createInvoice(supplier, invoiceNumber, ageInDays)],
  };
}

export const SAMPLE_PAPERS: SamplePaper[] = [
  createBill(SUPPLIERS.tires, 'OB-7731', 32),
  createBill(SUPPLIERS.fuel, 'INV-20418', 28),
  createBill(SUPPLIERS.power, '5520931', 16),
  createBill(SUPPLIERS.phone, 'BW-118204', 6),
  {
    name: 'Stonebridge Mutual certificate of insurance',
    folderName: 'Insurance',
    source: 'scan',
    ageInDays: 341,
    expiresInDays: 24,
    pages: [
      {
        ...INSURER,
        title: 'Certificate of Liability Insurance',
        fields: [
          ['Policy number', 'CA-4471902'],
          ['Insured', SAMPLE_BUSINESS_NAME],
          ['Issue date', formatPrintedDate(-341)],
          ['Expiration date', formatPrintedDate(24)],
          ['Auto liability', '$1,000,000 each accident'],
          ['Cargo', '$150,000 each load'],
        ],
        paragraphs: [
          'This certifies that the policy above has been issued to the insured for the period shown. The certificate does not change the coverage that the policy provides.',
        ],
      },
      {
        ...INSURER,
        title: 'Schedule of Covered Vehicles',
        fields: [
          ['Truck 7', '2021 day cab tractor'],
          ['Truck 12', '2023 sleeper tractor'],
          ['Trailer 3', '53-foot dry van'],
        ],
        paragraphs: ['Tell us within 30 days when you buy or sell a vehicle.'],
      },
    ],
  },
  {
    name: 'Oversize load permit OS-30952',
    folderName: 'Licenses & Permits',
    source: 'scan',
    ageInDays: 290,
    expiresInDays: 75,
    pages: [
      {
        issuer: 'Alder County Roads Office',
        issuerAddress: '15 Courthouse Square, Alder, OR 97101 | (503) 555-0188',
        accentColor: '#1e3a8a',
        title: 'Oversize Load Permit',
        fields: [
          ['Permit number', 'OS-30952'],
          ['Carrier', SAMPLE_BUSINESS_NAME],
          ['Issue date', formatPrintedDate(-290)],
          ['Expires', formatPrintedDate(75)],
        ],
        paragraphs: [
          'Loads up to 12 feet wide may travel on county roads in daylight. Keep a copy of this permit in the cab and show it to an officer on request.',
        ],
      },
    ],
  },
  {
    name: 'Dev Patel offer letter',
    folderName: 'HR',
    source: 'web',
    ageInDays: 58,
    pages: [
      {
        ...LETTERHEAD,
        title: 'Offer of Employment',
        fields: [
          ['Date', formatPrintedDate(-58)],
          ['Employee', 'Dev Patel'],
          ['Position', 'Regional driver, full time'],
        ],
        paragraphs: [
          'Dear Dev,',
          'We are pleased to offer you the position above at an annual salary of $64,000, paid every two weeks. Health benefits begin after 30 days, and you earn 15 days of paid leave a year.',
          'Please sign and return this letter before your first day.',
          'Maya Lindqvist, Owner',
        ],
      },
    ],
  },
  {
    name: 'Fernhill Nursery invoice LF-1093',
    folderName: 'AR',
    source: 'web',
    ageInDays: 9,
    pages: [
      {
        ...LETTERHEAD,
        title: 'Freight Invoice',
        fields: [
          ['Invoice number', 'LF-1093'],
          ['Invoice date', formatPrintedDate(-9)],
          ['Customer', 'Fernhill Nursery, Woodburn, OR'],
        ],
        lineItems: [
          ['Woodburn to Spokane, 22 pallets', 1860],
          ['Fuel surcharge', 214.6],
        ],
        paragraphs: ['Delivered in full and signed for at the dock.'],
      },
    ],
  },
  {
    name: 'Riverbend Credit Union statement',
    folderName: 'Bank',
    source: 'web',
    ageInDays: 8,
    pages: [
      {
        issuer: 'Riverbend Credit Union',
        issuerAddress: '300 Mill Street, Portland, OR 97204 | (503) 555-0121',
        accentColor: '#166534',
        title: 'Bank Statement',
        fields: [
          ['Statement date', formatPrintedDate(-8)],
          ['Account', 'Business checking ending 4417'],
        ],
        lineItems: [
          ['Opening balance', 48210.15],
          ['Deposits', 61480],
          ['Checks and withdrawals', -55932.71],
        ],
        paragraphs: ['Report any error to us within 60 days.'],
      },
    ],
  },
  {
    name: 'Truck 12 annual inspection',
    folderName: 'Fleet',
    source: 'scan',
    ageInDays: 45,
    expiresInDays: 320,
    pages: [
      {
        ...SUPPLIERS.tires,
        lineItems: undefined,
        title: 'Vehicle Inspection Report',
        fields: [
          ['Date', formatPrintedDate(-45)],
          ['Vehicle', 'Truck 12, odometer 184,220'],
          ['Brakes', 'Pass'],
          ['Lights', 'Pass'],
          ['Tires', 'Pass; replace the steer tires soon'],
          ['Valid until', formatPrintedDate(320)],
        ],
        paragraphs: ['This vehicle passed every item of the annual inspection.'],
      },
    ],
  },
  {
    name: '',
    folderName: null,
    source: 'scan',
    ageInDays: 0,
    pages: [createInvoice(SUPPLIERS.fuel, 'INV-20577', 1)],
  },
  {
    name: 'bill_5534410',
    folderName: null,
    source: 'web',
    ageInDays: 1,
    pages: [createInvoice(SUPPLIERS.power, '5534410', 1)],
  },
];
