import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { MeaningfulChangeSheet } from './MeaningfulChangeSheet';

type Props = Omit<ComponentProps<typeof MeaningfulChangeSheet>, 'onClose'>;

export function MeaningfulChangeButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const label = t('results.meaningful.set');
  return (
    <Button
      small
      variant="tinted"
      label={label}
      spokenLabel={`${label}, ${props.score.name}`}
      onPress={() => openSheet((close) => <MeaningfulChangeSheet {...props} onClose={close} />)}
    />
  );
}
