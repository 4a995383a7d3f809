import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { InviteDetails, InviteProof } from '@mendalong/shared/contracts/invites';
import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { languageOf, languageSchema, type Language } from '@mendalong/shared/text/language';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { fetchProfile } from '#services/api/account.ts';
import type { ApiClient } from '#services/api/client.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';

const PROFILE_NAME = 'profile';
const CHOSEN_SPACE_NAME = 'chosenSpace';
const LANGUAGE_NAME = 'language';

const keptLanguageSchema = z.object({
  language: languageSchema,
  chosenLanguage: languageSchema.optional(),
});

// A space that is archived, or whose patient has asked for deletion, answers `not_found`.
const PROFILE_MAY_HAVE_CHANGED = ['consent_needed', 'access_revoked', 'not_allowed', 'not_found'];

export type ProvenInvite = InviteProof & InviteDetails;

export interface Session {
  /** False until the phone has been searched for an earlier sign-in. */
  isRestored: boolean;
  token: string | null;
  profile: Profile | null;
  /** The account's language. When signed out, it is the last one used, and at first the phone's. */
  language: Language;
  /** A language chosen before signing in or joining. It is saved to the next account that signs in. */
  chosenLanguage: Language | undefined;
  hasExpired: boolean;
  /** When the data of whoever has just asked for deletion on this phone will be erased. */
  purgeAt: string | null;
  chosenSpaceId: string | null;
  /** When to ask about new terms. `later` lasts until the next return to the app. */
  consentTiming: 'whenFree' | 'now' | 'later';
  /** Set while an invite is being opened. */
  inviteCode: string | null;
  /** Set once the date of birth has been given. It waits here while its holder signs in. */
  provenInvite: ProvenInvite | null;
  /** Reads the phone once, however many ask. After a failure, the next call tries again. */
  restore: () => Promise<void>;
  begin: (signedIn: SignedIn) => Promise<void>;
  /** For a new sign-in of the same user. Everything on the phone stays as it is. */
  replaceToken: (token: string) => Promise<void>;
  /** Keeps the profile that it has if the server cannot be reached. */
  refreshProfile: () => Promise<void>;
  /** Also wipes from the phone any space that the profile no longer lists. */
  takeProfile: (profile: Profile, turn?: number) => Promise<void>;
  chooseSpace: (enrolmentId: string) => void;
  chooseLanguage: (language: Language) => void;
  end: () => Promise<void>;
  expire: () => Promise<void>;
  noteDeletion: (purgeAt: string) => void;
  noteRefusal: (code: string) => void;
  setConsentTiming: (consentTiming: Session['consentTiming']) => void;
  setInviteCode: (inviteCode: string | null) => void;
  holdInvite: (provenInvite: ProvenInvite) => void;
  signInToAccept: () => void;
}

export type SessionStore = StoreApi<Session>;

/** The space that the user chose or, if they chose none or it has gone, their first. */
export function currentSpace({ profile, chosenSpaceId }: Session): SpaceSummary | undefined {
  const spaces = profile?.spaces ?? [];
  return spaces.find(({ enrolmentId }) => enrolmentId === chosenSpaceId) ?? spaces[0];
}

export function hasSeveralSpaces({ profile }: Session): boolean {
  return profile !== null && profile.spaces.length > 1;
}

export function isStaffSession({ profile }: Session): boolean {
  return profile !== null && isOnStaff(profile.user.role);
}

export function isMemberSession(session: Session): boolean {
  return session.profile !== null && !isStaffSession(session);
}

/** Whether the terms have changed since the user accepted them. */
export function hasNewTerms({ profile }: Session): boolean {
  return profile !== null && profile.needsConsent && profile.hasAcceptedEarlierTerms;
}

/** Everything else on the phone that belongs to whoever is signed in. */
interface Belongings {
  open(userId: string): Promise<void>;
  close(): Promise<void>;
  forgetSpace(space: SpaceSummary): Promise<void>;
}

export function createSessionStore(
  { secureStore, share, system }: DeviceServices,
  api: ApiClient,
  vault: Vault,
  belongings: Belongings
): SessionStore {
  // A slow reply must not replace a newer profile, or a space that it lacks would be wiped.
  let profilesAsked = 0;
  let newestTaken = 0;
  let restoring: Promise<void> | undefined;

  async function readEarlierSignIn(): Promise<void> {
    const { getState: get, setState: set } = store;
    await Promise.all([vault.unlock(), share.clear()]);
    const token = await secureStore.get('sessionToken');
    const [profile] = await vault.readAll(PROFILE_NAME, profileSchema);
    const [chosenSpaceId = null] = await vault.readAll(CHOSEN_SPACE_NAME, z.string());
    const [keptLanguage] = await vault.readAll(LANGUAGE_NAME, keptLanguageSchema);
    if (keptLanguage) set(keptLanguage);
    if (token && profile) {
      set({ token, chosenSpaceId, language: profile.user.language });
      await belongings.open(profile.user.id);
      if (get().token === token) set({ profile });
    }
    set({ isRestored: true });
  }

  const store: SessionStore = createStore((set, get) => ({
    isRestored: false,
    token: null,
    profile: null,
    language: languageOf(system.locale),
    chosenLanguage: undefined,
    hasExpired: false,
    purgeAt: null,
    chosenSpaceId: null,
    consentTiming: 'whenFree',
    inviteCode: null,
    provenInvite: null,

    restore() {
      restoring ??= readEarlierSignIn().catch((error: unknown) => {
        restoring = undefined;
        throw error;
      });
      return restoring;
    },

    async begin({ token, profile }) {
      await get().end();
      await vault.write([[PROFILE_NAME, profile]]);
      await secureStore.set('sessionToken', token);
      set({ token, language: profile.user.language, chosenLanguage: undefined });
      await belongings.open(profile.user.id);
      // Either an open invite has just been redeemed, or one may have waited for this sign-in.
      const provenInvite = get().inviteCode === null ? get().provenInvite : null;
      set({
        profile,
        hasExpired: false,
        purgeAt: null,
        provenInvite,
        inviteCode: provenInvite?.code ?? null,
      });
    },

    replaceToken(token) {
      set({ token });
      return secureStore.set('sessionToken', token);
    },

    async refreshProfile() {
      const { token } = get();
      const turn = ++profilesAsked;
      const profile = token && (await fetchProfile(api).catch(() => null));
      if (profile && get().token === token && turn > newestTaken) {
        await get().takeProfile(profile, turn);
      }
    },

    async takeProfile(profile, turn = ++profilesAsked) {
      const { token, profile: before } = get();
      if (!before) return;
      newestTaken = turn;
      // Setting an unchanged profile would redraw every screen on each return to the app.
      if (JSON.stringify(profile) === JSON.stringify(before)) return;
      set({ profile, language: profile.user.language });

      const keptIds = profile.spaces.map((space) => space.enrolmentId);
      const lost = before.spaces.filter((space) => !keptIds.includes(space.enrolmentId));
      await Promise.all(lost.map((space) => belongings.forgetSpace(space)));
      if (get().token !== token) return;
      // Saved last, so that a wipe which was cut short is done again at the next start.
      vault.writeIfRoom([[PROFILE_NAME, get().profile]]);
    },

    chooseSpace(enrolmentId) {
      set({ chosenSpaceId: enrolmentId });
      vault.writeIfRoom([[CHOSEN_SPACE_NAME, enrolmentId]]);
    },

    chooseLanguage: (language) => set({ language, chosenLanguage: language }),

    async end() {
      set({ token: null, profile: null, chosenSpaceId: null, consentTiming: 'whenFree' });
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

    noteDeletion: (purgeAt) => set({ purgeAt, hasExpired: false }),

    noteRefusal(code) {
      if (code === 'sign_in_expired') {
        void get().expire();
      } else if (PROFILE_MAY_HAVE_CHANGED.includes(code)) {
        void get().refreshProfile();
      } else if (hasNewTerms(get()) && isStaffSession(get())) {
        // A refused form may need to reload the record, and staff must accept the new terms for that.
        set({ consentTiming: 'now' });
      }
    },

    setConsentTiming: (consentTiming) => set({ consentTiming }),

    setInviteCode: (inviteCode) => set({ inviteCode, provenInvite: null }),

    holdInvite: (provenInvite) => set({ provenInvite }),

    signInToAccept: () => set({ inviteCode: null }),
  }));

  // The space in view counts as chosen, so that it stays in view when the list of spaces changes.
  store.subscribe(() => {
    const session = store.getState();
    const space = currentSpace(session);
    if (space && space.enrolmentId !== session.chosenSpaceId) {
      session.chooseSpace(space.enrolmentId);
    }
  });
  store.subscribe(({ language, chosenLanguage }, before) => {
    if (language !== before.language || chosenLanguage !== before.chosenLanguage) {
      vault.writeIfRoom([[LANGUAGE_NAME, { language, chosenLanguage }]]);
    }
  });
  return store;
}
