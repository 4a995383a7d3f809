import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { navigation, show } from '#dev/testing/kit.tsx';
import { Notice } from './Notice';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

it('has a screen reader say an error', () => {
  show(<Notice tone="error" message="Not saved" />);

  expect(announce).toHaveBeenCalledWith('Not saved');
});

it('says nothing of an error on a screen that is covered', () => {
  show(<Notice tone="info" message="All set" />);
  act(() => navigation.navigate('Other'));

  screen.rerender(<Notice tone="error" message="Please call" />);

  expect(announce).not.toHaveBeenCalledWith('Please call');
});
