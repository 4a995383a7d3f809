import type { Translated } from '@mendalong/shared/text/language';
import type { Problem } from '@mendalong/shared/text/problems';

export interface Reason extends Translated {
  status: number;
  code: string;
  detail?: Translated;
}

/** A request that the server understood and turns down, with a sentence for the user. */
export class Refusal extends Error {
  constructor(readonly reason: Reason) {
    super(reason.code);
  }
}

interface InputIssue {
  path?: readonly (PropertyKey | { key: PropertyKey })[];
  message: string;
}

/** Fields that break their contract. The app shows each problem under its field. */
export class InvalidInput extends Error {
  constructor(readonly issues: readonly InputIssue[]) {
    super('invalid_input');
  }

  static at(field: string, problem: Problem): InvalidInput {
    return new InvalidInput([{ path: [field], message: problem }]);
  }
}
