import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { press } from '#dev/testing/actions.ts';
import { navigation, show } from '#dev/testing/kit.tsx';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Sheets({ titles }) {
  return titles.map((title) => <Sheet key={title} title={title} />);
}

// On a phone a modal is in view even when its screen is hidden.
function sheetsInView() {
  return screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .map((heading) => heading.props.children);
}

describe('A sheet', () => {
  it('waits while another is open', () => {
    show(<Sheets titles={['Discard?', 'Advice']} />);

    expect(sheetsInView()).toEqual(['Discard?']);
  });

  it('appears when the one before it closes', () => {
    show(<Sheets titles={['Discard?', 'Advice']} />);

    screen.rerender(<Sheets titles={['Advice']} />);

    expect(sheetsInView()).toEqual(['Advice']);
  });

  it('is not left over a screen that covers its own', () => {
    show(<Sheet title="Send update" />);

    act(() => navigation.navigate('Other'));

    expect(sheetsInView()).toEqual([]);
  });

  it('comes back with its screen', () => {
    show(<Sheet title="Send update" />);
    act(() => navigation.navigate('Other'));

    act(() => navigation.goBack());

    expect(sheetsInView()).toEqual(['Send update']);
  });
});

describe('A sheet that holds input', () => {
  let onClose;

  const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  beforeEach(() => {
    onClose = jest.fn();
    show(
      <Sheet title="Send update" holdsInput onClose={onClose}>
        <Text>Half a message</Text>
      </Sheet>
    );
  });

  it('asks before Android’s back button closes it', () => {
    pressAndroidBack();

    expect(sheetsInView()).toEqual(['Leave without saving?']);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when the user chooses to leave', async () => {
    await press('Close');

    await press('Leave');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('goes back to the input when the user chooses to stay', async () => {
    await press('Close');

    await press('Stay');

    expect(screen.getByText('Half a message')).toBeVisible();
  });
});
