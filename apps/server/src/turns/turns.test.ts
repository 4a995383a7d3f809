import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, it } from 'vitest';
import { Turns } from './turns';

let turns, started, endings;

beforeEach(() => {
  turns = new Turns({ running: { all: 2, each: 1 }, waiting: { all: 3, each: 2 } });
  started = [];
  endings = new Map();
});

/** "ana 2" is Ana's second piece of work. Each runs until it is finished. */
async function ask(...names) {
  for (const name of names) {
    const work = () => {
      started.push(name);
      return new Promise((resolve) => endings.set(name, resolve));
    };
    void turns.take(work, { key: name.split(' ')[0] });
  }
  await setImmediate();
}

async function finish(name) {
  endings.get(name)();
  await setImmediate();
}

const quickWorkOf = (key) => turns.take(async () => 'done', { key });

it('runs no more at once than its limit', async () => {
  await ask('ana 1', 'ben 1', 'cy 1');

  expect(started).toEqual(['ana 1', 'ben 1']);
});

it('leaves a place for others while one caller has more waiting', async () => {
  await ask('ana 1', 'ana 2', 'ana 3');

  expect(await quickWorkOf('ben')).toBe('done');
});

it('serves a waiting caller before another’s second piece', async () => {
  await ask('ana 1', 'ana 2', 'ben 1', 'cy 1');

  await finish('ana 1');

  expect(started).toEqual(['ana 1', 'ben 1', 'cy 1']);
});

it('refuses a caller who has their share waiting', async () => {
  await ask('ana 1', 'ana 2', 'ana 3');

  await expect(quickWorkOf('ana')).rejects.toThrow('busy');
});

it('refuses anyone while the queue is full', async () => {
  await ask('ana 1', 'ben 1', 'ana 2', 'ben 2', 'cy 1');

  await expect(quickWorkOf('di')).rejects.toThrow('busy');
});

it('drops the work of a caller who has gone', async () => {
  const work = async () => started.push('ana 1');

  await turns.take(work, { key: 'ana', hasGone: () => true }).catch(() => undefined);

  expect(started).toEqual([]);
});

it('goes on after work that fails', async () => {
  await turns.take(() => Promise.reject(new Error()), { key: 'ana' }).catch(() => undefined);

  expect(await quickWorkOf('ana')).toBe('done');
});
