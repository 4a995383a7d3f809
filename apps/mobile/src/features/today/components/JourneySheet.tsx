import type { Stage } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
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

  function renderStage({ id, name }: Stage, position: number): ReactElement {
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
    if (position > current) {
      return (
        <Row
          key={id}
          title={name}
          caption={t('today.stageAhead')}
          icon="flag-outline"
          tone="neutral"
        />
      );
    }
    return (
      <Highlight key={id}>
        <Row title={name} caption={t('today.stageNow')} icon="location" />
      </Highlight>
    );
  }

  return (
    <Sheet title={t('today.journey')} onClose={onClose}>
      {stages.map(renderStage)}
    </Sheet>
  );
}

const Highlight = styled.View`
  margin: 0 ${({ theme }) => -theme.space.xs}px;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;
