import type { ServerFrame } from '@mendalong/shared/contracts/live';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { SignedInUser } from '#access/signedInUser';

const MOST_FOR_A_SESSION = 3;
const MOST_FOR_A_USER = 10;

export interface ConnectedPhone {
  user: SignedInUser;
  send(frame: ServerFrame): void;
  /** Closes the connection, saying that its sign-in has ended. */
  turnAway(): void;
  /** Closes the connection, saying that a newer one has taken its place. */
  giveWay(): void;
}

/** The phones that are connected to this process. */
export class ConnectedPhones {
  private readonly byUser = new Map<string, ConnectedPhone[]>();
  private readonly staff = new Set<ConnectedPhone>();

  /** Past a cap the oldest gives way, because a phone that lost its signal leaves a dead one behind. */
  add(phone: ConnectedPhone): void {
    const { id, sessionId } = phone.user;
    const ofSession = this.ofUser(id).filter(({ user }) => user.sessionId === sessionId);
    this.makeRoomAmong(ofSession, MOST_FOR_A_SESSION);
    this.makeRoomAmong(this.ofUser(id), MOST_FOR_A_USER);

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

  private makeRoomAmong(phones: ConnectedPhone[], most: number): void {
    const [oldest] = phones;
    if (!oldest || phones.length < most) return;
    this.remove(oldest);
    oldest.giveWay();
  }
}
