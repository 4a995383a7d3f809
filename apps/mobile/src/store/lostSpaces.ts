import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Vault } from '#services/storage/vault.ts';
import type { OutboxEntry } from './outboxEntry';

const NAME = 'lostSpaces';

const lostSpaceSchema = z.object({
  patientName: z.string(),
  /** What the carer had entered there and the server had not saved, for them to pass on. */
  unsent: z.array(z.object({ clientId: z.string(), title: z.string(), changedAt: z.string() })),
});
type LostSpace = z.infer<typeof lostSpaceSchema>;

interface LostSpaces {
  /** Spaces that a carer can no longer enter. Each stays on disk until they have been told. */
  untold: LostSpace[];
  load: () => Promise<void>;
  clear: () => Promise<void>;
  add: (space: SpaceSummary, unsent: OutboxEntry[]) => void;
  dismiss: (space: LostSpace) => void;
}

export type LostSpacesStore = StoreApi<LostSpaces>;

export function createLostSpacesStore(vault: Vault): LostSpacesStore {
  return createStore((set, get) => {
    function keep(untold: LostSpace[]): void {
      set({ untold });
      vault.writeIfRoom([[NAME, untold]]);
    }

    return {
      untold: [],

      async load() {
        const [untold = []] = await vault.readAll(NAME, lostSpaceSchema.array());
        set({ untold });
      },

      clear() {
        set({ untold: [] });
        return vault.remove([NAME]);
      },

      add({ patientName }, entries) {
        const unsent = entries.map(({ title, record: { clientId, changedAt } }) => ({
          clientId,
          title,
          changedAt,
        }));
        keep([...get().untold, { patientName, unsent }]);
      },

      dismiss: (space) => keep(get().untold.filter((other) => other !== space)),
    };
  });
}
