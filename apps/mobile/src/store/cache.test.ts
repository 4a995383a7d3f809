import { setImmediate } from 'node:timers/promises';
import { nodeCrypto } from '#dev/standIns/nodeCrypto.ts';
import { StandInSecureStore, StandInStorage } from '#dev/standIns/storage.ts';
import { StandInSystem } from '#dev/standIns/system.ts';
import { pageAt } from '#services/api/query.ts';
import { Vault } from '#services/storage/vault.ts';
import { createCacheStore } from './cache';
import { createConnectionStore } from './connection';

const record = { url: '/enrolments/margaret', keepOffline: true, read: (reply) => reply };
const list = { url: '/dashboard', keepOffline: false, read: (reply) => reply };
const [firstPage, secondPage] = [pageAt(list, 0), pageAt(list, 1, 50)];

let store, cache, requests;

// Each request waits until the test answers it, as on a server that is slower than its signals.
beforeEach(async () => {
  const device = {
    crypto: nodeCrypto,
    secureStore: new StandInSecureStore(),
    storage: new StandInStorage(),
    system: new StandInSystem(),
  };
  const vault = new Vault(device);
  await vault.unlock();
  requests = [];
  const api = {
    async getLatest(url, _schema, { isAutomatic }) {
      const asker = isAutomatic ? 'app' : 'person';
      return { reply: await new Promise((resolve) => requests.push({ url, asker, resolve })) };
    },
  };
  store = createCacheStore(createConnectionStore(device, vault), api, vault);
  cache = store.getState();
});

const kept = ({ url }) => store.getState().copies[url]?.reply;
const unanswered = () => requests.map(({ url }) => url);

async function answer(...replies) {
  for (const reply of replies) {
    requests.shift().resolve(reply);
    await setImmediate();
  }
}

function signalThreeTimes(refresh) {
  for (let signals = 0; signals < 3; signals += 1) {
    cache.markStale();
    refresh();
  }
}

describe('with signals while a reply is on its way', () => {
  beforeEach(() => {
    cache.refresh(record);
    signalThreeTimes(() => cache.refresh(record));
  });

  it('shows that reply', async () => {
    await answer({ alerts: 1 });

    expect(kept(record)).toEqual({ alerts: 1 });
  });

  it('fetches exactly once more', async () => {
    await answer({ alerts: 1 }, { alerts: 4 });

    expect(kept(record)).toEqual({ alerts: 4 });
    expect(unanswered()).toEqual([]);
  });

  it('fetches once more when that reply is lost', async () => {
    await answer(Promise.reject(new Error('timeout')));

    expect(unanswered()).toEqual([record.url]);
  });

  it('gives a caller who has made a change the data from after it', async () => {
    cache.markStale();
    const seen = cache.refresh(record).then(() => kept(record));

    await answer({ alerts: 1 }, { alerts: 0 });

    expect(await seen).toEqual({ alerts: 0 });
  });

  it.each([
    ['signing out', () => cache.clear()],
    ['losing the space', () => cache.forgetSpace('margaret')],
  ])('keeps and fetches nothing after %s', async (_ending, end) => {
    await end();

    await answer({ alerts: 1 });

    expect(kept(record)).toBeUndefined();
    expect(unanswered()).toEqual([]);
  });

  it('does not give that reply to the next person who signs in', async () => {
    await cache.clear();
    const seen = cache.refresh(record).then(() => kept(record));

    await answer({ reader: 'Nora' }, { reader: 'Priya' });

    expect(await seen).toEqual({ reader: 'Priya' });
  });
});

describe('who a request is sent for', () => {
  async function askers() {
    await setImmediate();
    return requests.map(({ asker }) => asker);
  }

  it('is the person, in one request, when they and the app ask at once', async () => {
    cache.refresh(record, 'app');

    cache.refresh(record, 'person');

    expect(await askers()).toEqual(['person']);
  });

  it('is the person, in a second request, when the app’s had already left', async () => {
    cache.refresh(record, 'app');
    await setImmediate();
    cache.refresh(record, 'person');

    await answer({ alerts: 1 });

    expect(await askers()).toEqual(['person']);
  });

  it('is still the person when their own request was lost', async () => {
    cache.refresh(record, 'person');
    await answer(Promise.reject(new Error('timeout')));

    cache.refresh(record, 'app');

    expect(await askers()).toEqual(['person']);
  });

  it('is the app once the person’s request has been answered', async () => {
    cache.refresh(record, 'person');
    await answer({ alerts: 1 });

    cache.refresh(record, 'app');

    expect(await askers()).toEqual(['app']);
  });
});

describe('a list', () => {
  const page = (items, nextOffset = null) => ({ items, nextOffset });

  beforeEach(async () => {
    cache.refreshPages(list);
    await answer(page(['Ada'], 50));
  });

  it('fetches no page that was never asked for', () => {
    expect(unanswered()).toEqual([]);
  });

  it('fetches again a page that was on its way when a signal came', async () => {
    cache.refresh(secondPage);
    cache.markStale();
    cache.refreshPages(list);
    // The first page overtakes it.
    requests.reverse();

    await answer(page(['Ada'], 50), page(['Ben']));

    expect(unanswered()).toEqual([secondPage.url]);
  });

  describe('of two pages that is being refreshed', () => {
    beforeEach(async () => {
      cache.refresh(secondPage);
      await answer(page(['Ben']));
      cache.refreshPages(list);
    });

    it('gets its last page, however many signals come', async () => {
      signalThreeTimes(() => cache.refreshPages(list));

      await answer(page(['Ada'], 50), page(['Ben', 'Cy']));

      expect(kept(secondPage).items).toEqual(['Ben', 'Cy']);
    });

    it('is fetched exactly once more after them', async () => {
      signalThreeTimes(() => cache.refreshPages(list));

      await answer(page(['Ada'], 50), page(['Ben']), page(['Cy'], 50), page(['Ada', 'Ben']));

      expect(kept(firstPage).items).toEqual(['Cy']);
      expect(unanswered()).toEqual([]);
    });

    it('replaces its second page from where the first now ends', async () => {
      await answer(page(['Cy'], 812));
      expect(unanswered()).toEqual(['/dashboard?offset=812']);

      await answer(page(['Ada', 'Ben']));

      expect(kept(secondPage).items).toEqual(['Ada', 'Ben']);
    });

    it('asks for no further page after signing out', async () => {
      await cache.clear();

      await answer(page(['Ada'], 50));

      expect(unanswered()).toEqual([]);
    });
  });
});
