import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Coverable, CoverContext, type Cover } from '#components/ui/Cover.tsx';
import { SheetQueue } from '#components/ui/SheetQueue.tsx';
import { isLockOn, type AppLock } from '#store/appLock.ts';
import { ProfileContext, SpaceContext, useAppLock, useSession, useStores } from '#store/hooks.ts';
import { currentSpace } from '#store/session.ts';
import { LockScreen } from '../screens/LockScreen';

function coverOf({ isLocked, leftAt }: AppLock): Cover {
  if (isLocked) return 'locked';
  return leftAt ? 'away' : null;
}

/** Puts the lock screen over the app. It is no route, so no link or notification can close it. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { device, modals } = useStores();
  const profile = useSession((session) => session.profile);
  const space = useSession(currentSpace) ?? null;
  const isChosen = useAppLock((lock) => lock.isChosen);
  const isOn = useSession((session) => isLockOn(session, isChosen));
  const cover = useAppLock((lock) => (isOn ? coverOf(lock) : null));

  useEffect(() => (isOn ? device.screenLock.hideInSwitcher() : undefined), [device, isOn]);

  return (
    <Page>
      <CoverContext value={cover}>
        <Coverable>{children}</Coverable>
      </CoverContext>
      {cover === 'locked' && (
        <Over>
          {/* The kit needs these two, and the app's own are behind the lock. */}
          <NavigationContainer documentTitle={{ enabled: false }}>
            <SheetQueue queue={modals}>
              <ProfileContext value={profile}>
                <SpaceContext value={space}>
                  <LockScreen />
                </SpaceContext>
              </ProfileContext>
            </SheetQueue>
          </NavigationContainer>
        </Over>
      )}
    </Page>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Over = styled(Page)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;
