import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { show } from '#dev/testing/kit.tsx';
import { ModalQueue } from '#services/modalQueue.ts';
import { presentingInTurn } from '#services/presentingInTurn.ts';
import { PictureViewer } from './PictureViewer';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const GAP_MS = 300;
const NURSES = [
  { value: 'ana', label: 'Ana' },
  { value: 'ben', label: 'Ben' },
];
const PICTURE = { description: 'Knee', source: { uri: 'file:///knee.jpg' }, width: 4, height: 3 };

const home = <Text>Home</Text>;
const help = <Sheet key="help" title="Get help" />;
const advice = <Sheet key="advice" title="Advice" />;
const nurses = (
  <SelectField key="nurses" label="Nurse" options={NURSES} value="ana" onChange={jest.fn()} />
);

let modals;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const modalsInView = () =>
  screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible !== false)
    .map(({ props }) => props['aria-label']);

beforeEach(() => {
  jest.useFakeTimers();
  modals = new ModalQueue(GAP_MS);
});
afterEach(() => jest.useRealTimers());

describe('On iOS', () => {
  it('the first sheet opens at once', () => {
    show(help, modals);

    expect(modalsInView()).toEqual(['Get help']);
  });

  it.each([
    ['Advice', advice],
    ['Knee', <PictureViewer key="knee" picture={PICTURE} />],
  ])('%s opens only once the sheet before it has had time to go', async (label, next) => {
    show(help, modals);

    screen.rerender(next);
    await wait(GAP_MS - 1);
    expect(modalsInView()).toEqual([]);

    await wait(1);
    expect(modalsInView()).toEqual([label]);
  });

  it('a sheet waits for a dropdown’s list to close', async () => {
    show(<>{[nurses]}</>, modals);
    await press('Nurse, Ana');

    screen.rerender(<>{[nurses, advice]}</>);
    expect(modalsInView()).toEqual(['Nurse']);

    await choose('Ben');
    await wait(GAP_MS);
    expect(modalsInView()).toEqual(['Advice']);
  });
});

describe.each([
  ['a document', ({ documents }) => documents.pick()],
  ['a photo', ({ photoPicker }) => photoPicker.pick()],
  ['sharing', ({ share }) => share.offer()],
  ['sharing a download', ({ share }) => share.withFile({}, (file) => file.offer())],
])('The phone’s own modal for %s', (_purpose, openOn) => {
  let open;
  let close;

  function present() {
    const device = {
      documents: { pick: open },
      photoPicker: { pick: open },
      share: { offer: open, withFile: (_label, work) => work({ offer: open }) },
    };
    return openOn(presentingInTurn(device, modals));
  }

  beforeEach(() => {
    open = jest.fn(() => new Promise((resolve) => (close = resolve)));
  });

  it('waits for a sheet that the same press has closed', async () => {
    show(help, modals);

    void present();
    await wait(50);
    screen.rerender(home);
    await wait(GAP_MS - 1);
    expect(open).not.toHaveBeenCalled();

    await wait(1);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('holds a sheet back until it has closed', async () => {
    show(home, modals);
    void present();

    screen.rerender(advice);
    await wait(60_000);
    expect(modalsInView()).toEqual([]);

    close();
    await wait(2 * GAP_MS);
    expect(modalsInView()).toEqual(['Advice']);
  });

  it('answers only once it has had time to go', async () => {
    const onAnswer = jest.fn();
    void present().then(onAnswer);

    close();
    await jest.advanceTimersByTimeAsync(2 * GAP_MS - 1);
    expect(onAnswer).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onAnswer).toHaveBeenCalled();
  });

  it('holds nothing back once the app is touched, even if it never answers', async () => {
    show(home, modals);
    void present();

    fireEvent(screen.getByText('Home'), 'touchStart');
    screen.rerender(help);
    await wait(2 * GAP_MS);

    expect(modalsInView()).toEqual(['Get help']);
  });
});
