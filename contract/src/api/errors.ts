import type { FieldProblems } from '../input/problems';

/** Every refusal that the server gives: its HTTP status and a message for programmers. */
export const REFUSALS = {
  invalid_input: [400, 'The request is not valid.'],
  invalid_invite: [400, 'No company has that invite code.'],
  unsupported_file: [
    400,
    'The file is not a JPEG, PNG or WebP picture. Only a document may be a PDF.',
  ],
  sms_unavailable: [400, 'This server sends no text messages. Sign in by email.'],
  unreadable_list: [400, 'The file is not CSV, plain text or an XLSX workbook without a password.'],
  empty_list: [400, 'No line of the list can be imported.'],

  no_session: [401, 'Sign in first.'],
  wrong_code: [401, 'The code is wrong or has expired.'],

  access_denied: [403, 'Access denied.'],
  no_company: [403, 'Create or join a company first.'],
  suspended: [403, 'This worker is suspended.'],
  cannot_claim: [403, 'This worker may not claim orders.'],
  cannot_handle_cash: [403, 'This worker may not handle cash. Ask the owner.'],
  no_shift: [403, 'Start a shift first.'],
  order_limit: [403, 'This worker is at their limit of active orders.'],

  not_found: [404, 'There is no such call.'],

  already_exists: [409, 'A record with that id exists already.'],
  key_reused: [409, 'That Idempotency-Key was used for another request.'],
  already_member: [409, 'This account belongs to a company already.'],
  still_in_hand: [409, 'The worker still has cash, goods, orders or an open shift.'],
  owns_company: [409, "An owner's account goes by closing the company."],
  currency_fixed: [409, 'The currency cannot change once money is recorded.'],
  already_taken: [409, 'Already taken.'],
  wrong_status: [409, 'The record is not in a state that allows this.'],
  delivery_held: [409, 'A held delivery of this order waits for the owner.'],
  worker_unavailable: [409, 'That member is not an active worker.'],
  shift_open: [409, 'This worker has an open shift already.'],
  shift_closed: [409, 'The shift is closed.'],
  vehicle_taken: [409, 'The vehicle is on another open shift.'],
  vehicle_archived: [409, 'The vehicle is archived.'],
  entry_locked: [409, 'An automatic or corrected entry cannot be changed.'],
  handoff_pending: [409, 'This worker has a pending hand-off already.'],
  exceeds_cash: [409, 'There is not that much cash in hand.'],
  exceeds_earnings: [409, 'The payout is more than the earnings owed.'],

  too_large: [413, 'The request is over the limit: 2 MB of JSON, or a file of 10 MB.'],
  too_many_pixels: [413, 'The picture is over the limit of 64 megapixels.'],
  too_many_rows: [413, 'The list is over the limit of 5,000 rows a run.'],
  sheet_too_large: [
    413,
    'The spreadsheet is over the limit: 40 MB unpacked, 5 million cells, or 1.8 MB of orders.',
  ],
  too_often: [429, 'Too many tries. Wait and try again.'],

  server_error: [500, 'The server failed.'],
  code_not_sent: [502, 'The sign-in code could not be sent.'],
  unavailable: [503, 'The database is away. Try again shortly.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  fields?: FieldProblems;
}
