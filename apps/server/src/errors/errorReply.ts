import type { ErrorReply } from '@mendalong/shared/contracts/errors';
import type { Language } from '@mendalong/shared/text/language';
import { describeProblem } from '@mendalong/shared/text/problems';
import type { InvalidInput, Reason } from './refusal';

const MOST_FIELDS_NAMED = 20;

export function describeReason(reason: Reason, language: Language): ErrorReply {
  return { code: reason.code, reason: reason[language], detail: reason.detail?.[language] };
}

export function describeInvalidInput({ issues }: InvalidInput, language: Language): ErrorReply {
  const fields = issues.slice(0, MOST_FIELDS_NAMED).map(({ path = [], message }) => ({
    path: path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.'),
    reason: describeProblem(message, language),
  }));
  const reason = fields[0]?.reason ?? describeProblem('invalid', language);
  return { code: 'invalid_input', reason, fields };
}
