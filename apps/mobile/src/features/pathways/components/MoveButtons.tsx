import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Inline } from '#components/ui/layout.ts';

interface Props {
  name: string;
  position: number;
  count: number;
  onSwapWithNext: (position: number) => void;
}

export function MoveButtons({ name, position, count, onSwapWithNext }: Props): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  return (
    <Inline $gap="xxs">
      {position > 0 && (
        <IconButton
          repeats
          icon="arrow-up"
          label={t('pathways.moveUp', { name })}
          onPress={() => onSwapWithNext(position - 1)}
        />
      )}
      {position < count - 1 ? (
        <IconButton
          repeats
          icon="arrow-down"
          label={t('pathways.moveDown', { name })}
          onPress={() => onSwapWithNext(position)}
        />
      ) : (
        // Keeps the last row's up arrow out of the others' down column.
        <View style={{ width: size.target }} />
      )}
    </Inline>
  );
}
