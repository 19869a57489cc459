import { isIP, isIPv4 } from 'node:net';
import { number, object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { StartupError } from './startup';

const MISSING = '${path} is not set.';
const NOT_A_PORT = '${path} must be a number from 0 to 65535.';

const url = (...schemes: string[]) =>
  string().test(
    'url',
    `\${path} must be an address that starts with ${schemes[0]}://.`,
    (value) => {
      return (
        value === undefined ||
        (URL.canParse(value) && schemes.some((s) => value.startsWith(`${s}://`)))
      );
    },
  );

function isNetwork(text: string): boolean {
  if (['loopback', 'linklocal', 'uniquelocal'].includes(text)) return true;
  const [, address = text, prefix = '1'] = /^(.+)\/([1-9]\d*)$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(prefix) <= (isIPv4(address) ? 32 : 128);
}

const neededByBucket = string().when('S3_BUCKET', {
  is: Boolean,
  then: (key) => key.required(MISSING),
});

export const SETTINGS = object({
  DATABASE_URL: url('postgres', 'postgresql').required(MISSING),
  PORT: number()
    .typeError(NOT_A_PORT)
    .integer(NOT_A_PORT)
    .min(0, NOT_A_PORT)
    .max(65_535, NOT_A_PORT)
    .default(3000),
  HOST: string()
    .matches(/^[\w.:-]+$/, '${path} must be a host name or an IP address.')
    .default('127.0.0.1'),
  DATA_DIR: string().required(MISSING),
  SMTP_URL: url('smtp', 'smtps').required(MISSING),
  MAIL_FROM: string().matches(/\S@\S/, '${path} must hold an email address.').required(MISSING),
  SMS_GATEWAY_URL: url('https', 'http'),
  S3_BUCKET: string().test('needed', MISSING, (bucket, { parent }) => {
    return (
      bucket !== undefined || !Object.keys(parent as object).some((name) => name.startsWith('S3_'))
    );
  }),
  S3_ACCESS_KEY_ID: neededByBucket,
  S3_SECRET_ACCESS_KEY: neededByBucket,
  S3_REGION: string(),
  S3_ENDPOINT: url('https', 'http'),
  NOMINATIM_URL: url('https', 'http'),
  VALHALLA_URL: url('https', 'http'),
  MAP_STYLE_URL: url('https', 'http'),
  TRUST_PROXY: string().test(
    'proxies',
    '${path} must be true, false, or a list of addresses and networks.',
    (value) => {
      return !value || ['true', 'false'].includes(value) || value.split(/\s*,\s*/).every(isNetwork);
    },
  ),
});

export type Settings = InferType<typeof SETTINGS>;

/** Reads `SETTINGS`, or the part of it that a command picks. A blank setting counts as not set. */
export function readSettings<Schema extends AnyObjectSchema>(
  schema: Schema,
  env = process.env,
): InferType<Schema> {
  const given = Object.entries(env).filter(([name, value]) => value && name in schema.fields);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error) ? new StartupError(error.errors.join(' ')) : error;
  }
}
