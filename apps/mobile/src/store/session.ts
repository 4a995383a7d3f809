import type { SignedIn } from '@mendalong/shared/contracts/auth';
import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import { languageOf, type Language } from '@mendalong/shared/text/language';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '../services/api/client';
import { fetchProfile } from '../services/api/profile';
import type { DeviceServices } from '../services/deviceServices';
import type { Vault } from '../services/storage/vault';

const PROFILE_NAME = 'profile';

export interface Session {
  /** False until the phone has been searched for an earlier sign-in. */
  isRestored: boolean;
  token: string | null;
  profile: Profile | null;
  /** The user's own choice, or the phone's while nobody is signed in. */
  language: Language;
  hasExpired: boolean;
  /** Set while an invite is being opened. */
  inviteCode: string | null;
  restore: () => Promise<void>;
  begin: (signedIn: SignedIn) => Promise<void>;
  /** Keeps the profile that it has if the server cannot be reached. */
  refreshProfile: () => Promise<void>;
  end: () => Promise<void>;
  expire: () => Promise<void>;
  openLink: (url: string) => void;
  setInviteCode: (inviteCode: string | null) => void;
}

export type SessionStore = StoreApi<Session>;

/** Everything else on the phone that belongs to whoever is signed in. */
interface Belongings {
  open(userId: string): Promise<void>;
  close(): Promise<void>;
}

export function createSessionStore(
  { secureStore, system }: DeviceServices,
  api: ApiClient,
  vault: Vault,
  belongings: Belongings
): SessionStore {
  return createStore((set, get) => ({
    isRestored: false,
    token: null,
    profile: null,
    language: languageOf(system.locale),
    hasExpired: false,
    inviteCode: null,

    async restore() {
      await vault.unlock();
      const token = await secureStore.get('sessionToken');
      const [profile] = await vault.readAll(PROFILE_NAME, profileSchema);
      if (token && profile) {
        set({ token, language: profile.user.language });
        await belongings.open(profile.user.id);
        if (get().token === token) set({ profile });
        void get().refreshProfile();
      }
      set({ isRestored: true });
    },

    async begin({ token, profile }) {
      await get().end();
      await vault.write([[PROFILE_NAME, profile]]);
      await secureStore.set('sessionToken', token);
      set({ token, language: profile.user.language });
      await belongings.open(profile.user.id);
      set({ profile, hasExpired: false, inviteCode: null });
    },

    async refreshProfile() {
      const { token } = get();
      const profile = token && (await fetchProfile(api).catch(() => null));
      if (!profile || get().token !== token) return;
      set({ profile, language: profile.user.language });
      await vault.write([[PROFILE_NAME, profile]]);
    },

    async end() {
      set({ token: null, profile: null });
      await Promise.all([
        belongings.close(),
        vault.remove([PROFILE_NAME]),
        secureStore.remove('sessionToken'),
      ]);
    },

    expire() {
      set({ hasExpired: true });
      return get().end();
    },

    openLink(url) {
      const inviteCode = /\/join\/([\w-]+)/.exec(url)?.[1];
      if (inviteCode) set({ inviteCode });
    },

    setInviteCode: (inviteCode) => set({ inviteCode }),
  }));
}
