import { Injectable } from '@nestjs/common';
import { dictionary } from '@zxcvbn-ts/language-common';
import { Refusal } from '../../errors/refusal';
import { PasswordHasher } from '../../services/passwordHasher';
import { passwordCommon } from './users.reasons';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const SHORT_RUN_REPEATED = /^(.{1,4})\1+$/;

@Injectable()
export class PasswordsService {
  constructor(private readonly hasher: PasswordHasher) {}

  hashNew(password: string): Promise<string> {
    if (COMMON_PASSWORDS.has(password.toLowerCase()) || SHORT_RUN_REPEATED.test(password)) {
      throw new Refusal(passwordCommon);
    }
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
