import { act, screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { show } from '#dev/testing/kit.tsx';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetHost, useOpenSheet } from './SheetHost';

function AnswerButton({ onOpen }) {
  const openSheet = useOpenSheet();
  function sheet(close) {
    onOpen?.(close);
    return <Sheet title="Your answer" onClose={close} />;
  }
  return <Button label="Answer" onPress={() => openSheet(sheet)} />;
}

it('keeps a sheet open when the button that opened it goes', async () => {
  show(
    <SheetHost>
      <AnswerButton />
    </SheetHost>
  );
  await press('Answer');

  screen.rerender(<SheetHost />);

  expect(screen.getByText('Your answer')).toBeOnTheScreen();
});

it('does not let an earlier sheet close a later one', async () => {
  const closers = [];
  show(
    <SheetHost>
      <AnswerButton onOpen={(close) => closers.push(close)} />
    </SheetHost>
  );
  await press('Answer');
  await press('Close');
  await press('Answer');

  act(closers[0]);

  expect(screen.getByText('Your answer')).toBeOnTheScreen();
});
