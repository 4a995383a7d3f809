import { careTeamLineAt, type CareTeamPhones } from '@mendalong/shared/rules/careTeamLine';
import { useConnection, useStores } from '#store/hooks.ts';

interface CareTeamLine {
  phone: string;
  isOutOfHours: boolean;
  /** The screen follows the time only twice a minute, so a tap asks again, and updates the screen. */
  phoneAtTap: () => string;
}

/** The care team's number for the present hour. It needs no signal. */
export function useCareTeamLine(phones: CareTeamPhones): CareTeamLine {
  const { connection } = useStores();
  const lastTick = useConnection((state) => state.lastTick);
  return {
    ...careTeamLineAt(phones, lastTick),
    phoneAtTap() {
      connection.getState().tick();
      return careTeamLineAt(phones, connection.getState().lastTick).phone;
    },
  };
}
