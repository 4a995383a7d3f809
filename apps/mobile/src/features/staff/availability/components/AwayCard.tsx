import type { Availability } from '@mendalong/shared/contracts/availability';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { whereAlertsGo } from '../whereAlertsGo';
import { ComeBackButton } from './ComeBackButton';
import { CoverSheet } from './CoverSheet';

export function AwayCard({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const { isAway } = availability;

  return (
    <Card>
      <Row
        icon={isAway ? 'moon-outline' : 'checkmark-circle-outline'}
        tone={isAway ? 'warning' : 'success'}
        title={t(isAway ? 'availability.away' : 'availability.available')}
        caption={whereAlertsGo(availability, t)}
      />
      {isAway && <ComeBackButton />}
      <Button
        small
        variant="tinted"
        label={t(isAway ? 'availability.changeCover' : 'availability.goAway')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <CoverSheet availability={availability} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
