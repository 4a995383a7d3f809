import type { ReactElement } from 'react';
import { Spread } from './layout';
import { Text } from './Text';

export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Spread accessible $gap="xxs">
      <Text variant="small" ink="secondary">
        {label}
      </Text>
      <Text variant="label" style={{ maxWidth: '100%' }}>
        {value}
      </Text>
    </Spread>
  );
}
