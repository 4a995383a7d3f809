import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigation, show } from '#dev/testing/kit.tsx';
import { Button } from './Button';
import { useLeaving } from './useLeaving';

function Form() {
  const { leave } = useLeaving();
  return (
    <Button
      label="Reply arrives"
      onPress={() => leave(StackActions.replace('Other', { isNext: true }))}
    />
  );
}

function getReplyWhileCovered() {
  show(<Form />);
  const reply = screen.getByRole('button');
  act(() => navigation.navigate('Other', { isNext: false }));
  fireEvent.press(reply);
}

it('leaves alone a screen that has covered the saved one', () => {
  getReplyWhileCovered();

  expect(navigation.getCurrentRoute().params).toEqual({ isNext: false });
});

it('moves on once the saved screen is uncovered', () => {
  getReplyWhileCovered();

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().params).toEqual({ isNext: true });
});
