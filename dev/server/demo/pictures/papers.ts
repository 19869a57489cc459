import type { DateTime } from 'luxon';
import { COMPANY } from '../cast';
import { barcode, box, lettering, photograph } from './canvas';

export interface Purchase {
  seller: string;
  item: string;
  amount: number;
  method: string;
}

const money = new Intl.NumberFormat('en-IE', { style: 'currency', currency: COMPANY.currency });
const FADED = '#6b7078';

export function drawReceipt({ seller, item, amount, method }: Purchase, time: DateTime) {
  const price = money.format(amount);
  const rule = (y: number) =>
    `<path d="M100 ${y}H380" stroke="${FADED}" stroke-width="1.5" stroke-dasharray="6 5"/>`;
  const line = (y: number, left: string, right: string, size = 16, weight?: 'bold') =>
    lettering(left, 100, y, { size, weight }) +
    lettering(right, 380, y, { size, weight, align: 'right' });
  const paper = `M72 50${'l7 -7l7 7'.repeat(24)}V590${'l-7 7l-7 -7'.repeat(24)}Z`;
  return photograph(
    480,
    640,
    `${box(0, 0, 480, 640, '#8b6a4c')}${[110, 270, 430].map((x) => box(x, 0, 3, 640, '#0003')).join('')}
    <g transform="rotate(${(time.minute % 7) - 3} 240 320)">
      <path d="${paper}" fill="#0004" transform="translate(6 8)"/><path d="${paper}" fill="#fbfaf5"/>
      ${lettering(seller.toUpperCase(), 240, 116, { size: 23, weight: 'bold', align: 'centre' })}
      ${lettering('Tel. 01632 960142', 240, 144, { size: 14, align: 'centre', ink: FADED })}
      ${line(200, time.toFormat('dd/MM/yyyy'), time.toFormat('HH:mm'))}${rule(222)}
      ${line(262, item, price)}${rule(292)}${line(338, 'TOTAL', price, 26, 'bold')}
      ${line(372, `Paid by ${method}`, price)}${rule(402)}${barcode(132, 436, 36, 56)}
      ${lettering('Thank you. Safe journey!', 240, 540, { size: 15, align: 'centre', ink: FADED })}
    </g>`,
  );
}

export function drawCard(title: string, holder: string, expiry: DateTime) {
  const field = (y: number, label: string, value: string) =>
    lettering(label, 270, y, { size: 14, ink: FADED }) +
    lettering(value, 270, y + 30, { size: 26, weight: 'bold' });
  return photograph(
    720,
    480,
    `${box(0, 0, 720, 480, '#56616b')}
    <g transform="rotate(-2 360 240)">
      ${box(66, 68, 600, 364, '#0004', 24)}${box(60, 58, 600, 364, '#f6eef0', 24)}
      <path d="M60 134V82q0 -24 24 -24H636q24 0 24 24V134Z" fill="#27406b"/>
      ${lettering(title.toUpperCase(), 92, 107, { size: 26, weight: 'bold', ink: '#fff' })}
      ${lettering('SPECIMEN', 628, 104, { size: 15, align: 'right', ink: '#c9d6ee' })}
      ${box(92, 166, 148, 190, '#d5dde8', 10)}<circle cx="166" cy="240" r="40" fill="#8494ab"/>
      <path d="M104 356q4 -66 62 -66t62 66Z" fill="#8494ab"/>
      ${field(184, 'NAME', holder)}${field(260, 'VALID UNTIL', expiry.toFormat('dd/MM/yyyy'))}
      ${barcode(270, 322, 40, 34)}<circle cx="590" cy="340" r="38" fill="#dcb86388"/>
    </g>`,
  );
}
