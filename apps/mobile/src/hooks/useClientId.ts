import { useRef } from 'react';
import { useStores } from '#store/hooks.ts';

/**
 * Gives a request its client id. Trying again after a lost reply reuses the id, so the server drops
 * the repeat. Changed words get a new one, so the change is not dropped with it.
 */
export function useClientId(): (content: object) => string {
  const { crypto } = useStores().device;
  const ids = useRef(new Map<string, string>());

  return (content) => {
    const key = JSON.stringify(content);
    const id = ids.current.get(key) ?? crypto.newId();
    ids.current.set(key, id);
    return id;
  };
}
