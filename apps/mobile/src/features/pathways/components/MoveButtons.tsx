import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui/IconButton';
import { Inline } from '../../../components/ui/layout';

interface Props {
  name: string;
  position: number;
  count: number;
  onSwapWithNext: (position: number) => void;
}

export function MoveButtons({ name, position, count, onSwapWithNext }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline $gap="xxs">
      {position > 0 && (
        <IconButton
          icon="arrow-up"
          label={t('pathways.moveUp', { name })}
          onPress={() => onSwapWithNext(position - 1)}
        />
      )}
      {position < count - 1 && (
        <IconButton
          icon="arrow-down"
          label={t('pathways.moveDown', { name })}
          onPress={() => onSwapWithNext(position)}
        />
      )}
    </Inline>
  );
}
