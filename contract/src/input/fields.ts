import { array, boolean, object, string, type ObjectShape, type TestContext } from 'yup';
import { LIMITS } from '../api/limits';
import { latitude, longitude, wholeNumber } from './number-fields';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TIME_OF_DAY = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;
// Control characters other than tabs and line ends, and halves of surrogate pairs.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const absentOr = (holds: (value: string) => boolean) => (value: string | null | undefined) =>
  value === undefined || value === null || holds(value);

const tidied = (tidy: (value: string) => string) => (value: unknown) =>
  typeof value === 'string' ? tidy(value) : value;

/** An object that takes no keys but its own. */
export const shape = <Fields extends ObjectShape>(fields: Fields) =>
  object(fields).test('known', (value: object | null | undefined, context) => {
    const stranger = Object.keys(value ?? {}).find((key) => !Object.hasOwn(fields, key));
    if (stranger === undefined) return true;
    const path = context.path ? `${context.path}.${stranger}` : stranger;
    return context.createError({ path, message: 'unknown_field' });
  });

export const text = (longest: number = LIMITS.textLength) =>
  string()
    .transform(tidied((value) => value.trim()))
    .max(longest, 'too_long')
    .test(
      'characters',
      'bad_characters',
      absentOr((value) => !UNSTORABLE.test(value)),
    );

/** Text that may be left out but not left blank. */
export const filledText = (longest?: number) =>
  text(longest).test(
    'filled',
    'required',
    absentOr((value) => value.trim() !== ''),
  );

export const requiredText = (longest?: number) => filledText(longest).required('required');

export const isPhone = (value: string) => /^\(?\+?(?:[\s()./-]*\d){3,17}$/.test(value.trim());

export const phone = () =>
  text(40).test(
    'phone',
    'bad_phone',
    absentOr((value) => value.trim() === '' || isPhone(value)),
  );

export const id = () =>
  string()
    .transform(tidied((value) => value.toLowerCase()))
    .matches(UUID, 'bad_id');

export const ids = (most: number) =>
  array(id().required('required')).min(1, 'required').max(most, 'too_many');

export const flag = () => boolean();

export const choice = <const Value extends string>(values: readonly Value[]) =>
  string<Value>().oneOf(values, 'not_allowed');

function isDate(value: string) {
  const time = DATE.test(value) ? Date.parse(value) : NaN;
  // Date.parse rolls 30 February over into March.
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(value);
}

const isInstant = (value: string) =>
  isDate(value.slice(0, 10)) && TIME_OF_DAY.test(value.slice(10));

export const date = () => string().test('date', 'bad_date', absentOr(isDate));

/** Comes out in UTC with milliseconds, so that two instants compare as text. */
export const instant = () =>
  string()
    .transform(tidied((value) => (isInstant(value) ? new Date(value).toISOString() : value)))
    .test('instant', 'bad_time', absentOr(isInstant));

const givenWith = (other: string) => (value: unknown, context: TestContext) =>
  typeof value === 'number' ||
  typeof (context.parent as Record<string, unknown>)[other] !== 'number';

/** An optional position: both halves or neither. */
export const positionFields = {
  lat: latitude().nullable().test('pair', 'required', givenWith('lng')),
  lng: longitude().nullable().test('pair', 'required', givenWith('lat')),
};

export const pageFields = { limit: wholeNumber(1, LIMITS.largestPage), cursor: text(400) };

/** When and in which shift a piece of work was done. The outbox always sends both. */
export const fieldWorkFields = { occurredAt: instant(), shiftId: id() };
