import { z } from 'zod';

/** What a request to the SMS gateway holds. Its strings may have placeholders. */
export type SmsFields = z.core.util.JSONType;

const PLACEHOLDER = /\{+(\w+)\}+/g;

function placeholderValues(phone: string, text: string): Map<string, string> {
  return new Map([
    ['{number}', phone],
    ['{digits}', phone.replace('+', '')],
    ['{text}', text],
  ]);
}

/** Each string is filled once and before it is encoded, so no message can change the request. */
export function fillFields(fields: SmsFields, phone: string, text: string): SmsFields {
  const values = placeholderValues(phone, text);
  const fill = (field: SmsFields): SmsFields => {
    if (typeof field === 'string') {
      return field.replace(PLACEHOLDER, (placeholder) => values.get(placeholder) ?? placeholder);
    }
    if (Array.isArray(field)) return field.map(fill);
    if (!isNested(field)) return field;
    return Object.fromEntries(Object.entries(field).map(([name, value]) => [name, fill(value)]));
  };
  return fill(fields);
}

function isNested(field: SmsFields): field is SmsFields[] | Record<string, SmsFields> {
  return typeof field === 'object' && field !== null;
}

export const flatFieldsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean()]).transform(String)
);

/** A form or a query has only names and plain values. */
export function isFlat(fields: SmsFields): boolean {
  return flatFieldsSchema.safeParse(fields).success;
}

function placeholdersIn(field: SmsFields): string[] {
  if (typeof field === 'string') return field.match(PLACEHOLDER) ?? [];
  return isNested(field) ? Object.values(field).flatMap(placeholdersIn) : [];
}

function hasOnlyKnownPlaceholders(fields: SmsFields): boolean {
  const known = placeholderValues('', '');
  return placeholdersIn(fields).every((placeholder) => known.has(placeholder));
}

function hasNumberAndText(fields: SmsFields): boolean {
  const used = placeholdersIn(fields);
  return used.includes('{text}') && (used.includes('{number}') || used.includes('{digits}'));
}

export const fieldsSchema = z
  .json()
  .refine(hasOnlyKnownPlaceholders, 'The only placeholders are {number}, {digits} and {text}')
  .refine(hasNumberAndText, 'Put {number} or {digits} in one value, and {text} in another');
