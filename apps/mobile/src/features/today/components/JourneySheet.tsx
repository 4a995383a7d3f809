import type { Stage } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';

interface Props {
  stages: Stage[];
  /** The position of the patient's stage. */
  current: number;
  onClose: () => void;
}

export function JourneySheet({ stages, current, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('today.journey')} onClose={onClose}>
      {stages.map(({ id, name }, position) => {
        if (position < current) {
          return (
            <Row
              key={id}
              title={name}
              caption={t('today.stageBehind')}
              icon="checkmark"
              tone="success"
            />
          );
        }
        if (position === current)
          return <Row key={id} title={name} caption={t('today.stageNow')} icon="location" />;
        return (
          <Row
            key={id}
            title={name}
            caption={t('today.stageAhead')}
            icon="flag-outline"
            tone="neutral"
          />
        );
      })}
    </Sheet>
  );
}
