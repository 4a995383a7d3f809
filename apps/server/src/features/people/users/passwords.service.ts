import { Injectable } from '@nestjs/common';
import { Refusal } from '#errors/refusal';
import { PasswordHasher } from '#services/passwordHasher';
import { isCommonPassword } from './commonPasswords';
import { passwordCommon } from './users.reasons';

@Injectable()
export class PasswordsService {
  constructor(private readonly hasher: PasswordHasher) {}

  hashNew(password: string): Promise<string> {
    if (isCommonPassword(password)) throw new Refusal(passwordCommon);
    return this.hasher.hash(password);
  }

  isRight(passwordHash: string, password: string): Promise<boolean> {
    return this.hasher.isRight(passwordHash, password);
  }

  /** Takes as long as checking a password, so that timing does not reveal a missing account. */
  async imitateCheck(password: string): Promise<void> {
    await this.hasher.hash(password);
  }
}
