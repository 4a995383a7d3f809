import type { Share } from '@mendalong/shared/contracts/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { describePercent } from '../describePercent';

interface Props {
  label: string;
  value: string;
  /** Whom or what the figure rests on. No figure is shown without it. */
  basis: string;
  /** From 0 to 1, for a figure that has a bar. */
  fraction?: number;
}

export function Figure({ label, value, basis, fraction }: Props): ReactElement {
  return (
    <Holder accessible role="group" aria-label={`${label}: ${value}. ${basis}`} $gap="xxs">
      <Inline>
        <Fill>
          <Text variant="strong">{label}</Text>
        </Fill>
        <Text role="none" variant="heading" ink="accent" style={{ maxWidth: '50%' }}>
          {value}
        </Text>
      </Inline>
      <Text variant="small" ink="secondary">
        {basis}
      </Text>
      {fraction !== undefined && (
        <View aria-hidden>
          <ProgressBar label={label} fraction={fraction} />
        </View>
      )}
    </Holder>
  );
}

interface ShareProps {
  label: string;
  share: Share;
  /** What the denominator counts. */
  among: 'enrolled' | 'joined' | 'released' | 'asked' | 'paired' | 'alerts' | 'discharged';
  /** A sentence after the denominator. */
  note?: string;
}

export function ShareFigure({ label, share, among, note }: ShareProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const basis = t(`results.among.${among}`, { part: share.count, count: share.of });
  return (
    <Figure
      label={label}
      value={describePercent(share, format)}
      basis={note === undefined ? basis : `${basis} · ${note}`}
      fraction={share.of > 0 ? share.count / share.of : undefined}
    />
  );
}

const Holder = styled(Stack)`
  padding-bottom: ${({ theme }) => theme.space.xxs}px;
`;
