const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: 2 * MEGABYTE,
  uploadBytes: 10 * MEGABYTE,
  photoEdge: 1600,
  photoPixels: 64_000_000,
  textLength: 2000,
  signatureLength: 20_000,
  runRows: 5000,
  runColumns: 200,
  /** What a spreadsheet may unpack to. */
  unpackedBytes: 40 * MEGABYTE,
  pageSize: 50,
  largestPage: 200,
  /** Every amount stays below this. */
  amount: 1_000_000_000_000,
  odometer: 10_000_000,
} as const;
