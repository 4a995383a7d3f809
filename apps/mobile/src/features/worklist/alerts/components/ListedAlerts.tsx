import type { Alert } from '@mendalong/shared/contracts/alerts';
import { describeAlert } from '@mendalong/shared/text/alertWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Checkbox } from '#components/ui/Checkbox.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { SEVERITY_LOOKS } from '../severityLooks';
import type { ChosenAlerts } from '../useChosenAlerts';
import { AlertBreaches } from './AlertBreaches';
import { AlertStep } from './AlertStep';

/** Of several alerts, any can be left out. */
export function ListedAlerts({ alerts }: { alerts: ChosenAlerts }): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const { listed, chosen, toggle } = alerts;
  const [first] = listed;
  if (first && listed.length === 1) return <ListedAlert alert={first} />;

  return (
    <Stack $gap="xs">
      <Text ink="secondary">
        {t(chosen.length === 0 ? 'alerts.noneChosen' : 'alerts.leaveOut')}
      </Text>
      {listed.map((alert) => (
        <TickedCard key={alert.id}>
          <Words>
            <ListedAlert alert={alert} />
          </Words>
          <Checkbox
            label={describeAlert(alert, reader)}
            isChecked={chosen.includes(alert)}
            onPress={() => toggle(alert)}
          />
        </TickedCard>
      ))}
    </Stack>
  );
}

function ListedAlert({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { severity } = alert.rule;
  const closing = alert.history
    .filter(({ kind }) => kind === 'resolved' || kind === 'recovered')
    .at(-1);
  return (
    <Stack $gap="xs">
      <Wrap>
        <Badge {...SEVERITY_LOOKS[severity]} label={t(`alerts.severity.${severity}`)} />
      </Wrap>
      <AlertBreaches alert={alert} />
      {alert.state === 'resolved' && closing && <AlertStep alert={alert} event={closing} />}
    </Stack>
  );
}

const TickedCard = styled(Card)`
  flex-direction: row;
  gap: 0;
  padding: 0;
`;

const Words = styled.View`
  flex: 1;
  padding: ${({ theme }) => theme.space.sm}px;
  padding-right: 0;
`;
