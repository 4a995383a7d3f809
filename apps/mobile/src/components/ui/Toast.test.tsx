import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { show } from '#dev/testing/kit.tsx';
import { CoverContext } from './Cover';
import { ToastProvider, useToast } from './Toast';

function Saver() {
  const showToast = useToast();
  useEffect(() => showToast('Margaret was discharged'), [showToast]);
  return null;
}

const under = (cover) => (
  <CoverContext value={cover}>
    <ToastProvider>
      <Saver />
    </ToastProvider>
  </CoverContext>
);

it('is not read aloud while the app is locked', () => {
  show(under('locked'));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('is read aloud once the app is unlocked', () => {
  show(under('locked'));

  screen.rerender(under(null));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Margaret was discharged'
  );
});
