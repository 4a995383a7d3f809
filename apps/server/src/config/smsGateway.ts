import { z } from 'zod';
import { fieldsSchema, isFlat, type SmsFields } from './smsFields';

export interface SmsGateway {
  url: string;
  method: 'GET' | 'POST' | 'PUT';
  encoding: 'json' | 'form' | 'query';
  headers: Record<string, string>;
  fields: SmsFields;
  success: SmsSuccess;
  /** Matches the body of a refusal that blames the number. */
  badNumberPattern?: RegExp;
}

/** A reply has to meet each of these that is set. */
export interface SmsSuccess {
  /** With none, any 2xx. */
  statuses?: number[];
  pattern?: RegExp;
  field?: { path: string[]; value: string };
}

const DEFAULT_FIELDS = { to: '{number}', text: '{text}' };

/** The errors of the parsers that this is for quote their input, which may hold a secret. */
function readWith<Value>(parse: (text: string) => Value, advice: string): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(advice);
      return z.NEVER;
    }
  });
}

function readHeaders(text: string): Record<string, string> {
  const given = z.record(z.string(), z.string()).parse(JSON.parse(text));
  // Headers throws on what HTTP cannot carry, and puts the names in lower case.
  return Object.fromEntries(new Headers(given));
}

const settingsSchema = z.object({
  SMS_GATEWAY_URL: z
    .url()
    .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/, 'Use https, except on localhost')
    .regex(/^[^@]*$/, 'Put the secret in another SMS_GATEWAY setting, not in the address')
    .optional(),
  SMS_GATEWAY_TOKEN: z
    .string()
    .regex(/^[ -~]+$/, 'Give the token on one line, with no accents or curly quotes')
    .optional(),
  SMS_GATEWAY_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST', 'PUT'], 'Give GET, POST or PUT'))
    .default('POST'),
  SMS_GATEWAY_ENCODING: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['json', 'form', 'query'], 'Give json, form or query'))
    .default('json'),
  SMS_GATEWAY_HEADERS: readWith(
    readHeaders,
    'Give header names and their values as JSON, such as {"X-Api-Key":"secret"}'
  ).default({}),
  SMS_GATEWAY_FIELDS: readWith<unknown>(
    JSON.parse,
    `Give JSON, such as ${JSON.stringify(DEFAULT_FIELDS)}`
  )
    .pipe(fieldsSchema)
    .default(DEFAULT_FIELDS),
  SMS_GATEWAY_SUCCESS_STATUS: z
    .string()
    .regex(/^2\d\d([\s,]+2\d\d)*$/, 'Give statuses from 200 to 299, separated by commas')
    .transform((text) => text.split(/[\s,]+/).map(Number))
    .optional(),
  SMS_GATEWAY_SUCCESS_PATTERN: readWith(
    (text) => new RegExp(text),
    'Give a regular expression, such as ^OK'
  ).optional(),
  SMS_GATEWAY_SUCCESS_FIELD: z
    .string()
    .regex(/^[^=[\]]+=.+$/, 'Give a field of the reply and its value, such as messages.0.status=0')
    .transform((text) => {
      const [path = '', ...value] = text.split('=');
      return { path: path.trim().split('.'), value: value.join('=').trim() };
    })
    .optional(),
  SMS_GATEWAY_BAD_NUMBER_PATTERN: readWith(
    (text) => new RegExp(text),
    'Give a regular expression, such as invalid number'
  ).optional(),
});
type SmsSettings = z.infer<typeof settingsSchema>;

function toGateway(settings: SmsSettings): SmsGateway | undefined {
  const { SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: token, SMS_GATEWAY_HEADERS: headers } = settings;
  if (!url) return undefined;
  return {
    url,
    method: settings.SMS_GATEWAY_METHOD,
    encoding: settings.SMS_GATEWAY_ENCODING,
    headers: token ? { ...headers, authorization: `Bearer ${token}` } : headers,
    fields: settings.SMS_GATEWAY_FIELDS,
    success: {
      statuses: settings.SMS_GATEWAY_SUCCESS_STATUS,
      pattern: settings.SMS_GATEWAY_SUCCESS_PATTERN,
      field: settings.SMS_GATEWAY_SUCCESS_FIELD,
    },
    badNumberPattern: settings.SMS_GATEWAY_BAD_NUMBER_PATTERN,
  };
}

export const smsGatewaySchema = settingsSchema
  .refine(
    ({ SMS_GATEWAY_METHOD: method, SMS_GATEWAY_ENCODING: encoding }) =>
      method !== 'GET' || encoding === 'query',
    'A GET request has no body, so set SMS_GATEWAY_ENCODING to query'
  )
  .refine(
    ({ SMS_GATEWAY_ENCODING: encoding, SMS_GATEWAY_FIELDS: fields }) =>
      encoding === 'json' || isFlat(fields),
    'SMS_GATEWAY_FIELDS can hold lists, nested fields or null only if SMS_GATEWAY_ENCODING is json'
  )
  .refine(
    ({ SMS_GATEWAY_TOKEN: token, SMS_GATEWAY_HEADERS: headers }) =>
      !token || !headers.authorization,
    'Set either SMS_GATEWAY_TOKEN or an Authorization header in SMS_GATEWAY_HEADERS, not both'
  )
  .transform(toGateway);
