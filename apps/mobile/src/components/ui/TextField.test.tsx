import { screen } from '@testing-library/react-native';
import { show } from '#dev/testing/kit.tsx';
import { TextField } from './TextField';

it('lets a field that stops growing scroll to its later lines', () => {
  show(<TextField label="Your reply" value="" multiline numberOfLines={3} />);

  expect(screen.getByLabelText('Your reply')).toHaveProp('scrollEnabled', true);
});
