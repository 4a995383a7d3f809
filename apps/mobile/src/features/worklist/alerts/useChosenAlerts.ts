import type { Alert, AlertsLeft } from '@mendalong/shared/contracts/alerts';
import { useState } from 'react';
import { useToast } from '#components/ui/Toast.tsx';
import { alertsQuery } from '#services/api/alerts.ts';
import { refusalCode } from '#services/api/apiError.ts';
import { useCache } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';

export interface ChosenAlerts {
  /** The alerts that the sheet opened on, as they now stand. */
  listed: Alert[];
  /** Those of them that the nurse has not left out. */
  chosen: Alert[];
  toggle: (alert: Alert) => void;
  /** Unresolved alerts that were not there when the sheet opened. */
  arrivals: Alert[];
  /** The request has succeeded, and the sheet has stayed open to tell of a new alert. */
  isDoneWithArrival: boolean;
  send: (request: (seen: Alert[]) => Promise<AlertsLeft>, doneMessage: string) => Promise<void>;
}

/** Holds a sheet to the alerts that it opened on, so that nothing unseen is ever handled. */
export function useChosenAlerts(
  enrolmentId: string,
  asOpened: Alert[],
  onClose: () => void
): ChosenAlerts {
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);
  const current = usePagedData(alertsQuery(enrolmentId)).data ?? asOpened;
  const unresolved = current.filter(({ state }) => state !== 'resolved');
  const [knownIds] = useState(unresolved.map(({ id }) => id));
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  // A breach that arrives while the sheet is open counts as seen only after the server has warned of it.
  const [wasWarned, setWarned] = useState(false);
  const [isDoneWithArrival, setDoneWithArrival] = useState(false);

  const listed = asOpened.map((alert) => current.find(({ id }) => id === alert.id) ?? alert);
  const isChosen = ({ id }: Alert): boolean => !leftOutIds.includes(id);
  const isArrival = (id: string): boolean => !knownIds.includes(id);

  const send: ChosenAlerts['send'] = async (request, doneMessage) => {
    try {
      const { unresolvedIds } = await request((wasWarned ? listed : asOpened).filter(isChosen));
      if (unresolvedIds.some(isArrival)) return setDoneWithArrival(true);
      showToast(doneMessage);
      onClose();
    } catch (error) {
      if (refusalCode(error) === 'unseen_breach') setWarned(true);
      throw error;
    } finally {
      markStale();
    }
  };

  return {
    listed,
    chosen: listed.filter(isChosen),
    toggle: (alert) =>
      setLeftOutIds(
        isChosen(alert) ? [...leftOutIds, alert.id] : leftOutIds.filter((id) => id !== alert.id)
      ),
    arrivals: unresolved.filter(({ id }) => isArrival(id)),
    isDoneWithArrival,
    send,
  };
}
