import { screen } from '@testing-library/react-native';
import { show } from '#dev/testing/kit.tsx';
import { Card } from './Card';

it('gives a card the kind of shadow that Android draws too', () => {
  show(<Card testID="card" />);

  expect(screen.getByTestId('card')).toHaveStyle({ boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' });
});
