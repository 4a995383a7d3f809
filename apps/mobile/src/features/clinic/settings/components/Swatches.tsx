import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Touchable } from '#components/ui/Touchable.tsx';
import { SUGGESTED_COLORS } from '#theme/suggestedColors.ts';

interface Props {
  value: string | undefined;
  onChange: (color: string) => void;
}

export function Swatches({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Wrap role="radiogroup" aria-label={t('provider.chooseColor')}>
      {SUGGESTED_COLORS.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`provider.colors.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
        >
          <Swatch $color={color} $size={46}>
            {color === value && <Icon name="checkmark" ink="onHero" size={26} />}
          </Swatch>
        </Touchable>
      ))}
    </Wrap>
  );
}

export const Swatch = styled.View<{ $color: string; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => $size / 2}px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  background-color: ${({ $color }) => $color};
`;
