import type { Language } from '@tallyrun/contract';
import Papa from 'papaparse';

const TEMPLATES = {
  en: [
    [
      'Address',
      'Customer',
      'Phone',
      'Amount to collect',
      'Courier fee',
      'Items',
      'Note',
      'Reference',
    ],
    [
      '21 Mill Lane',
      'Corner Café',
      '020 7946 0101',
      '24.50',
      '4.00',
      '2 crates',
      'Side door',
      'A-101',
    ],
    ['8 Market Street, flat 3', 'Flower Stall', '', '0', '4.00', 'Documents', '', 'A-102'],
  ],
  es: [
    [
      'Dirección',
      'Cliente',
      'Teléfono',
      'Importe a cobrar',
      'Tarifa',
      'Artículos',
      'Nota',
      'Referencia',
    ],
    [
      'Calle del Molino 21',
      'Café La Esquina',
      '600 000 101',
      '24,50',
      '4,00',
      '2 cajas',
      'Puerta lateral',
      'A-101',
    ],
    ['Calle Mayor 8, 3º B', 'Floristería Sol', '', '0', '4,00', 'Documentos', '', 'A-102'],
  ],
} satisfies Record<Language, string[][]>;

/** Excel needs the mark to read UTF-8, and semicolons where the comma is the decimal sign. */
export const templateFile = (language: Language) =>
  Buffer.from(
    Papa.BYTE_ORDER_MARK +
      Papa.unparse(TEMPLATES[language], { delimiter: language === 'es' ? ';' : ',' }),
  );
