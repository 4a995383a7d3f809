import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Theme } from '#theme/theme.ts';
import { LeadingIcon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack $gap="xxs">
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Inline $gap="xxs" role="alert" aria-live="polite" style={{ alignItems: 'flex-start' }}>
          <LeadingIcon name="alert-circle" ink="error" size={18} />
          <Text variant="small" ink="error">
            {error}
          </Text>
        </Inline>
      )}
      {hint !== undefined && (
        <Text variant="small" ink="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

interface BoxState {
  $isActive: boolean;
  $hasError: boolean;
}

export function fieldBorder(
  theme: Theme,
  { $isActive, $hasError }: BoxState
): { borderWidth: number; borderColor: string } {
  if ($hasError) return { borderWidth: 2, borderColor: theme.tones.error.ink };
  if ($isActive) return { borderWidth: 2, borderColor: theme.tones.accent.ink };
  return { borderWidth: 1, borderColor: theme.colors.outline };
}

export const FieldBox = styled.View<BoxState>`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.size.control}px;
  padding: 0 ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: ${(props) => fieldBorder(props.theme, props).borderWidth}px;
  border-color: ${(props) => fieldBorder(props.theme, props).borderColor};
  background-color: ${({ theme }) => theme.colors.field};
`;
