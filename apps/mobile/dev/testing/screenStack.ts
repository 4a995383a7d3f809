import type { Role } from '@mendalong/shared/contracts/profile';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { InitialState } from '@react-navigation/native';

export type Screen = string | { name: string; params: object };

/** A tab, and the screens that are open over it. They are named as in `src/navigation/routes.ts`. */
export type ScreenStack = [tab: string, ...screens: Screen[]];

export function navigationStateOf(role: Role, [tab, ...screens]: ScreenStack): InitialState {
  const area = isOnStaff(role) ? 'Staff' : 'Member';
  const tabs = { name: `${area}Tabs`, state: { routes: [{ name: tab }] } };
  const overTabs = screens.map((screen) =>
    typeof screen === 'string' ? { name: screen } : screen
  );
  return { routes: [{ name: area, state: { routes: [tabs, ...overTabs] } }] };
}

/** Patient Detail as staff open it, and any screens of that patient's over it. */
export function recordOf(
  { enrolmentId }: { enrolmentId: string },
  ...names: string[]
): ScreenStack {
  const screens = ['PatientDetail', ...names].map((name) => ({ name, params: { enrolmentId } }));
  return ['Dashboard', ...screens];
}
