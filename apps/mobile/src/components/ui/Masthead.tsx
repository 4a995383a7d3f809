import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Centered } from './layout';
import { Text } from './Text';

interface Props {
  logo: ReactElement;
  title: string;
  subtitle: string;
}

/** The top of a screen on the way into the app. */
export function Masthead({ logo, title, subtitle }: Props): ReactElement {
  return (
    <Holder $gap="md">
      {logo}
      <Centered $gap="xxs">
        <Text variant="title" centered>
          {title}
        </Text>
        <Text ink="secondary" centered>
          {subtitle}
        </Text>
      </Centered>
    </Holder>
  );
}

const Holder = styled(Centered)`
  padding: ${({ theme }) => theme.space.xl}px 0 ${({ theme }) => theme.space.xs}px;
`;
