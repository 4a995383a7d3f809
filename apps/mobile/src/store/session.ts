import type { SignedIn } from '@mendalong/shared/contracts/auth';
import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { languageOf, type Language } from '@mendalong/shared/text/language';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '../services/api/client';
import { fetchProfile } from '../services/api/profile';
import type { DeviceServices } from '../services/deviceServices';
import type { Vault } from '../services/storage/vault';

const PROFILE_NAME = 'profile';
const CHOSEN_SPACE_NAME = 'chosenSpace';

export interface Session {
  /** False until the phone has been searched for an earlier sign-in. */
  isRestored: boolean;
  token: string | null;
  profile: Profile | null;
  /** The user's own choice, or the phone's while nobody is signed in. */
  language: Language;
  hasExpired: boolean;
  chosenSpaceId: string | null;
  /** Set while an invite is being opened. */
  inviteCode: string | null;
  restore: () => Promise<void>;
  begin: (signedIn: SignedIn) => Promise<void>;
  /** Keeps the profile that it has if the server cannot be reached. */
  refreshProfile: () => Promise<void>;
  chooseSpace: (enrolmentId: string) => void;
  end: () => Promise<void>;
  expire: () => Promise<void>;
  openLink: (url: string) => void;
  setInviteCode: (inviteCode: string | null) => void;
}

export type SessionStore = StoreApi<Session>;

/** The space that the user chose or, if they chose none or it has gone, their first. */
export function currentSpace({ profile, chosenSpaceId }: Session): SpaceSummary | undefined {
  const spaces = profile?.spaces ?? [];
  return spaces.find(({ enrolmentId }) => enrolmentId === chosenSpaceId) ?? spaces[0];
}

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
    chosenSpaceId: null,
    inviteCode: null,

    async restore() {
      await vault.unlock();
      const token = await secureStore.get('sessionToken');
      const [profile] = await vault.readAll(PROFILE_NAME, profileSchema);
      const [chosenSpaceId = null] = await vault.readAll(CHOSEN_SPACE_NAME, z.string());
      if (token && profile) {
        set({ token, chosenSpaceId, language: profile.user.language });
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

    chooseSpace(enrolmentId) {
      set({ chosenSpaceId: enrolmentId });
      void vault.write([[CHOSEN_SPACE_NAME, enrolmentId]]);
    },

    async end() {
      set({ token: null, profile: null, chosenSpaceId: null });
      await Promise.all([
        belongings.close(),
        vault.remove([PROFILE_NAME, CHOSEN_SPACE_NAME]),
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
