import type { ServerFrame } from '@mendalong/shared/contracts/live';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { SignedInUser } from '#access/signedInUser';

export interface ConnectedPhone {
  user: SignedInUser;
  send(frame: ServerFrame): void;
  /** Closes the connection, saying that its sign-in has ended. */
  turnAway(): void;
}

/** The phones that are connected to this process. */
export class ConnectedPhones {
  private readonly byUser = new Map<string, ConnectedPhone[]>();
  private readonly staff = new Set<ConnectedPhone>();

  add(phone: ConnectedPhone): void {
    this.byUser.set(phone.user.id, [...this.ofUser(phone.user.id), phone]);
    if (isOnStaff(phone.user.role)) this.staff.add(phone);
  }

  remove(phone: ConnectedPhone): void {
    const others = this.ofUser(phone.user.id).filter((other) => other !== phone);
    if (others.length > 0) this.byUser.set(phone.user.id, others);
    else this.byUser.delete(phone.user.id);
    this.staff.delete(phone);
  }

  all(): ConnectedPhone[] {
    return [...this.byUser.values()].flat();
  }

  ofUser(userId: string): ConnectedPhone[] {
    return this.byUser.get(userId) ?? [];
  }

  ofStaff(): ConnectedPhone[] {
    return [...this.staff];
  }
}
