/** Where the link in a text or an e-mail leads. It grants nothing: the reader still signs in. */
export interface AppLink {
  tab: 'today' | 'updates';
  /** How the enrolment's id begins. That tells one user's spaces apart, and keeps a text short. */
  spacePrefix: string;
}

export function appLinkPath(tab: AppLink['tab'], enrolmentId: string): string {
  return `/open/${tab}-${enrolmentId.slice(0, 8)}`;
}

export function readAppLink(url: string): AppLink | null {
  const [, tab, spacePrefix] = /\/open\/(today|updates)-([\da-f]{8})/.exec(url) ?? [];
  if (!spacePrefix) return null;
  return { tab: tab === 'updates' ? 'updates' : 'today', spacePrefix };
}
