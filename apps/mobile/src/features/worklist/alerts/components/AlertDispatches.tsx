import type { Dispatch } from '@mendalong/shared/contracts/dispatches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Stack } from '#components/ui/layout.ts';
import { ShowMore } from '#components/ui/ShowMore.tsx';
import { Text } from '#components/ui/Text.tsx';
import { DispatchSteps } from '#features/notifications/components/DispatchSteps.tsx';

export function AlertDispatches({ dispatches }: { dispatches: Dispatch[] }): ReactElement | null {
  const { t } = useTranslation();
  const attempted = dispatches.filter((dispatch) => dispatch.steps.length > 0);

  if (attempted.length === 0) return null;
  return (
    <Folded $gap="xs">
      <ShowMore label={t('dispatches.title')}>
        {attempted.map(({ id, name, reason, attempt, steps }) => (
          <Stack key={id} $gap="xxs" accessible>
            <Text variant="label">
              {t(`dispatches.reason.${reason}`, { name: name ?? t('dispatches.formerStaff') })}
            </Text>
            {attempt > 1 && (
              <Text variant="small" ink="secondary">
                {t('dispatches.latestOf', { total: attempt })}
              </Text>
            )}
            <DispatchSteps steps={steps} />
          </Stack>
        ))}
      </ShowMore>
    </Folded>
  );
}

/** The button has no ground, so its tall target may take the room around it. */
const Folded = styled(Stack)`
  margin-top: -${({ theme }) => theme.space.xs}px;
  margin-bottom: -${({ theme }) => theme.space.xs}px;
`;
