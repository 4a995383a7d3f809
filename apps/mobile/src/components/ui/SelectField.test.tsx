import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { show } from '#dev/testing/kit.tsx';
import { SelectField } from './SelectField';

it('takes a tap that began before its screen was drawn again', async () => {
  const onChange = jest.fn();
  const field = () => (
    <SelectField
      label="Stage"
      options={[{ value: 'home', label: 'At home' }]}
      onChange={onChange}
    />
  );
  show(field());
  await press(/^Stage/);
  const touched = await screen.findByRole('radio', { name: 'At home' });
  screen.rerender(field());

  fireEvent.press(touched);

  expect(onChange).toHaveBeenCalledWith('home');
});
