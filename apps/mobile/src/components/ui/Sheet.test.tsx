import { act, screen } from '@testing-library/react-native';
import { navigation, show } from '../../../dev/testing/kit';
import { Sheet } from './Sheet';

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

  it('opens over the sheet that it is inside', () => {
    show(
      <Sheet title="Advice">
        <Sheet title="Get help" />
      </Sheet>
    );

    expect(sheetsInView()).toEqual(['Advice', 'Get help']);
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
