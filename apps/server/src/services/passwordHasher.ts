import { argon2id, hash, verify } from 'argon2';
import { Turns } from '#turns/turns';

export interface Argon2Cost {
  /** In KiB. */
  memoryCost: number;
  timeCost: number;
}

/** The least that OWASP advises for Argon2id. */
export const FULL_COST: Argon2Cost = { memoryCost: 19_456, timeCost: 2 };

export class PasswordHasher {
  /** Each hash takes 19 MB and one of Node's four threads, which files and DNS need too. */
  private readonly turns = Turns.atOnce(2);

  constructor(private readonly cost: Argon2Cost) {}

  hash(password: string): Promise<string> {
    return this.turns.take(() =>
      hash(normalised(password), { ...this.cost, type: argon2id, parallelism: 1 })
    );
  }

  isRight(passwordHash: string, password: string): Promise<boolean> {
    return this.turns.take(() => verify(passwordHash, normalised(password)));
  }
}

/** Keyboards encode an accented letter in more than one way. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}
