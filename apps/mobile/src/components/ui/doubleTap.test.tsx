import { fireEvent, screen } from '@testing-library/react-native';
import { touchAt } from '#dev/testing/actions.ts';
import { show } from '#dev/testing/kit.tsx';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { SwitchRow } from './SwitchRow';

const onFirst = jest.fn();
const onSecond = jest.fn();

const button = (name) => screen.getByRole('button', { name });

function tapFirstOf(second, firstProps) {
  show(
    <>
      <Button label="First" onPress={onFirst} {...firstProps} />
      {second}
    </>
  );
  fireEvent.press(button('First'), touchAt(200, 700));
}

const slowShakyTouch = () => touchAt(225, 675, { afterMs: 800 });

describe('The second half of a double tap', () => {
  it('does not press the same control again', () => {
    tapFirstOf(null);

    fireEvent.press(button('First'), slowShakyTouch());

    expect(onFirst).toHaveBeenCalledTimes(1);
  });

  it('does not press the control that has taken the first one’s place', () => {
    tapFirstOf(<Button label="Second" onPress={onSecond} />);

    fireEvent.press(button('Second'), slowShakyTouch());

    expect(onSecond).not.toHaveBeenCalled();
  });

  it('does not press a stepper that has taken the first one’s place', () => {
    tapFirstOf(<Button repeats label="Second" onPress={onSecond} />);

    fireEvent.press(button('Second'), slowShakyTouch());

    expect(onSecond).not.toHaveBeenCalled();
  });

  it('does not close a sheet by its backdrop', () => {
    tapFirstOf(<Sheet title="Advice" onClose={onSecond} />);
    const backdrop = screen.UNSAFE_getByProps({ accessible: false, focusable: false });

    fireEvent.press(backdrop, slowShakyTouch());

    expect(onSecond).not.toHaveBeenCalled();
  });

  it('does not turn a switch', () => {
    tapFirstOf(<SwitchRow title="Reminders" value onChange={onSecond} />);

    fireEvent(screen.getByRole('switch'), 'touchStart', slowShakyTouch());
    fireEvent(screen.getByRole('switch'), 'valueChange', false);

    expect(onSecond).not.toHaveBeenCalled();
  });

  it('does not choose from the list that the first half opened', () => {
    show(
      <SelectField label="Stage" options={[{ value: 'a', label: 'Home' }]} onChange={onSecond} />
    );
    fireEvent.press(button(/^Stage/), touchAt(200, 700));

    fireEvent.press(screen.getByRole('radio', { name: 'Home' }), slowShakyTouch());

    expect(onSecond).not.toHaveBeenCalled();
  });
});

describe('A press that follows a tap counts', () => {
  it.each([
    ['on the control beside it', 'press', () => touchAt(244, 700, { afterMs: 150 })],
    ['in the same place a second later', 'press', () => touchAt(200, 700, { afterMs: 1000 })],
    ['from TalkBack', 'press', () => touchAt(undefined, undefined, { afterMs: 150 })],
    ['from VoiceOver', 'accessibilityTap', () => touchAt(200, 700, { afterMs: 150 })],
  ])('%s', (_how, eventName, event) => {
    tapFirstOf(<Button label="Second" onPress={onSecond} />);

    fireEvent(button('Second'), eventName, event());

    expect(onSecond).toHaveBeenCalledTimes(1);
  });

  it('on a stepper that is tapped again', () => {
    tapFirstOf(null, { repeats: true });

    fireEvent.press(button('First'), touchAt(200, 700, { afterMs: 150 }));

    expect(onFirst).toHaveBeenCalledTimes(2);
  });

  it('when someone keeps on tapping', () => {
    tapFirstOf(null);
    fireEvent.press(button('First'), touchAt(200, 700, { afterMs: 500 }));

    fireEvent.press(button('First'), touchAt(200, 700, { afterMs: 500 }));

    expect(onFirst).toHaveBeenCalledTimes(2);
  });
});
