import { constants, deflateRawSync } from 'node:zlib';
import { strToU8, Zip, ZipPassThrough, zipSync } from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const LINKS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (value.error) return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((value, at) => cellXml(value, `${String.fromCharCode(65 + at)}${index + 1}`)).join('')}</row>`;

/** An XLSX file. Each sheet is rows of text, numbers, nulls and `{error}`, or else its rows' XML. */
export function workbook(...sheets) {
  const each = (xml) => sheets.map((_, index) => xml(index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><sheets>${each((n) => `<sheet name="S${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${LINKS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
  };
  for (const [index, rows] of sheets.entries()) {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${index + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${xml}</sheetData></worksheet>`;
  }
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

/** An archive whose one sheet is that many megabytes of spaces, and declares only its packed size. */
export function swollenWorkbook(megabytes) {
  const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const sheet = Object.assign(new ZipPassThrough('xl/worksheets/sheet1.xml'), { compression: 8 });
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  archive.add(sheet);
  sheet.push(Buffer.concat([...Array(megabytes).fill(megabyte), deflateRawSync('')]), true);
  archive.end();
  return Buffer.concat(chunks);
}
