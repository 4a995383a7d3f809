import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '#components/ui/Sheet.tsx';
import { CareTeamCard } from './CareTeamCard';
import { EmergencyCard } from './EmergencyCard';
import { SomethingWrongCard } from './SomethingWrongCard';

interface Props {
  onClose: () => void;
  /** Left out where that screen cannot be opened, as over the terms. */
  onSomethingWrong?: () => void;
}

export function HelpSheet({ onClose, onSomethingWrong }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <EmergencyCard />
      {onSomethingWrong && (
        <SomethingWrongCard
          onPress={() => {
            onClose();
            onSomethingWrong();
          }}
        />
      )}
      <CareTeamCard />
    </Sheet>
  );
}
