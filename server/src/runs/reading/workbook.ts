import { LIMITS } from '@tallyrun/contract';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { Refusal } from '../../http/refusal';

// Small enough that one step cannot unpack to much more than the limit.
const STEP_BYTES = 4096;
const MOST_CELLS = 5_000_000;
const ADDRESSED_TAG = /\sr\s*=\s*["']([^"'<>]{0,20})(?=([^<>]{0,100}\/>)?)/g;
const CELL_ADDRESS = /^([A-Z]{0,3})(\d{1,6}|10\d{5})$/;

/** Counts what really comes out, because the sizes that an archive declares can be false. */
function unpackXml(archive: Buffer): Map<string, Uint8Array[]> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP_BYTES) {
    unzip.push(archive.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= archive.length);
    if (size > LIMITS.unpackedBytes) throw new Refusal('sheet_too_large');
  }
  return parts;
}

/** A sheet is read as a full rectangle, so one cell in a far corner would fill the memory. */
function refuseVastSheet(xml: string): void {
  let [rows, columns] = [0, 0];
  for (const [, address = '', isEmpty] of xml.matchAll(ADDRESSED_TAG)) {
    const [, letters, row] = CELL_ADDRESS.exec(address) ?? [];
    if (!row) throw new Refusal('unreadable_list');
    if (!letters || isEmpty) continue;
    const column = Buffer.from(letters).reduce((sum, letter) => sum * 26 + letter - 64, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  if (rows * columns > MOST_CELLS) throw new Refusal('sheet_too_large');
}

function checkedPart(bytes: Buffer): Buffer {
  if (!bytes.includes('sheetData')) return bytes;
  const xml = bytes.toString();
  refuseVastSheet(xml);
  // The library reads #N/A as an empty cell, which would then get the default amount.
  return Buffer.from(xml.replaceAll(' t="e"', ' t="str"'));
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // A spreadsheet shows 15 digits, and stores 24.5 as 24.499999999999996 after a sum.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** The rows of each sheet of an XLSX file, as text. */
export async function readSheets(file: Buffer): Promise<string[][][]> {
  try {
    const parts = [...unpackXml(file)].map(
      ([name, chunks]) => [name, checkedPart(Buffer.concat(chunks))] as const,
    );
    const sheets = await readWorkbook(zipSync(Object.fromEntries(parts), { level: 0 }));
    return sheets.map(({ data }) => data.map((row) => row.map(cellText)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_list');
  }
}
