import { expect, it } from 'vitest';
import { isGeneratedName } from './generatedNames';

it.each([
  'Scan 2027-01-08 09:30',
  'IMG_0042',
  'Screenshot 2027-01-08 at 9.30.12 AM',
  '3f2b8c1e-77aa-4c0e-9d1b-5a6e7f8091a2',
  'acme_invoice_final',
  'fuel-receipt-2',
])('treats "%s" as generated', (name) => {
  expect(isGeneratedName(name)).toBe(true);
});

it.each(['Lease', 'W-2', 'i-9', 'INV-2024-0042', 'Scanner warranty', 'Photo of the van'])(
  'treats "%s" as typed by a person',
  (name) => {
    expect(isGeneratedName(name)).toBe(false);
  },
);
