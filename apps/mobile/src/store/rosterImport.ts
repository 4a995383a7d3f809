import {
  MOST_ENROLMENTS_AT_ONCE,
  type DateOrder,
  type RosterPreview,
  type RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import { createStore, type StoreApi } from 'zustand';
import type { ApiClient } from '#services/api/client.ts';
import { enrolRows, previewRoster } from '#services/api/rosters.ts';
import type { CacheStore } from './cache';
import { onChangeOfUser } from './interruptedWork';
import {
  fromPreview,
  isUnfinished,
  onceConfirmed,
  withOutcome,
  type RosterRow,
} from './rosterRows';
import type { SessionStore } from './session';

interface Progress {
  /** The file as it was read, with what staff have chosen about it. */
  roster: RosterPreviewRequest | null;
  dateQuestion: RosterPreview['dateQuestion'];
  /** Null until the roster has been previewed. */
  rows: RosterRow[] | null;
  isConfirmed: boolean;
  sending: 'idle' | 'running' | 'stopping';
  /** What cut the sending short. */
  failure: unknown;
}

/** It is kept outside its screen, so it outlasts leaving that and an expired sign-in. Never on disk. */
export interface RosterImport extends Progress {
  /** Sets a preview aside, since that no longer describes the roster. */
  setRoster: (roster: RosterPreviewRequest) => void;
  preview: (dateOrder?: DateOrder) => Promise<void>;
  toggle: (rowNumber: number) => void;
  /** Enrols the ticked rows, or those that are left after a stop. Never rejects. */
  send: () => Promise<void>;
  /** The part that is on its way is still enrolled. */
  stop: () => void;
  discard: () => void;
}

export type RosterImportStore = StoreApi<RosterImport>;

const NOT_BEGUN: Progress = {
  roster: null,
  dateQuestion: null,
  rows: null,
  isConfirmed: false,
  sending: 'idle',
  failure: undefined,
};

export function createRosterImportStore(
  api: ApiClient,
  cache: CacheStore,
  session: SessionStore
): RosterImportStore {
  const store: RosterImportStore = createStore((set, get) => ({
    ...NOT_BEGUN,
    setRoster: (roster) => set({ ...NOT_BEGUN, roster }),
    discard: () => set(NOT_BEGUN),
    stop: () => set({ sending: get().sending === 'idle' ? 'idle' : 'stopping' }),

    async preview(dateOrder) {
      const { roster } = get();
      if (!roster) return;
      const { dateQuestion, rows } = await previewRoster(api, { ...roster, dateOrder });
      if (get().roster !== roster) return;
      set({ dateQuestion, rows: dateQuestion ? null : rows.map(fromPreview) });
    },

    toggle(rowNumber) {
      changeRows((row) => (row.number === rowNumber ? { ...row, isTicked: !row.isTicked } : row));
    },

    async send() {
      const { roster, sending } = get();
      if (sending !== 'idle') return;
      changeRows(onceConfirmed);
      set({ isConfirmed: true, sending: 'running', failure: undefined });

      // A sign-out discards the roster, and nothing of it may then be sent or shown as the next user.
      const isCurrent = (): boolean => get().roster === roster;
      while (isCurrent() && get().sending === 'running') await sendNextPart(isCurrent);
      if (isCurrent()) set({ sending: 'idle' });
      cache.getState().markStale();
    },
  }));

  function changeRows(change: (row: RosterRow) => RosterRow): void {
    store.setState(({ rows }) => ({ rows: rows && rows.map(change) }));
  }

  async function sendNextPart(isCurrent: () => boolean): Promise<void> {
    const unfinished = store.getState().rows?.filter(isUnfinished) ?? [];
    const part = unfinished.slice(0, MOST_ENROLMENTS_AT_ONCE);
    try {
      const reply = await enrolRows(api, {
        rows: part.map(({ number, request }) => ({ number, request })),
      });
      if (!isCurrent()) return;
      changeRows((row) => {
        const outcome = reply.rows.find(({ number }) => number === row.number);
        return outcome ? withOutcome(row, outcome) : row;
      });
      if (part.length === unfinished.length) store.getState().stop();
    } catch (failure) {
      if (!isCurrent()) return;
      const sent = new Set<RosterRow>(part);
      changeRows((row) => (sent.has(row) ? { ...row, status: 'unconfirmed' } : row));
      store.setState({ sending: 'stopping', failure });
    }
  }

  onChangeOfUser(session, store.getState().discard);
  return store;
}
