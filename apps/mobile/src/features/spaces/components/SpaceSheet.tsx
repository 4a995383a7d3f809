import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile, useSession, useSpace } from '#store/hooks.ts';
import { useUnreadElsewhere } from '../useUnreadElsewhere';

export function SpaceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { spaces } = useProfile();
  const current = useSpace();
  const chooseSpace = useSession((session) => session.chooseSpace);
  const unreadIds = useUnreadElsewhere().map((space) => space.enrolmentId);

  function choose(enrolmentId: string): void {
    onClose();
    chooseSpace(enrolmentId);
  }

  return (
    <Sheet title={t('spaces.switch')} onClose={onClose}>
      <Text ink="secondary">{t('spaces.switchHelp')}</Text>
      <Stack role="radiogroup">
        {spaces.map(({ enrolmentId, role, patientName, pathwayName, startDate, status }) => (
          <Choice
            key={enrolmentId}
            role="radio"
            label={role === 'patient' ? t('spaces.own') : patientName}
            caption={t(status === 'discharged' ? 'spaces.endedEpisode' : 'spaces.episode', {
              pathway: pathwayName,
              date: format.date(startDate),
            })}
            isChosen={enrolmentId === current.enrolmentId}
            onPress={() => choose(enrolmentId)}
          >
            {unreadIds.includes(enrolmentId) && (
              <Wrap>
                <Badge tone="info" icon="chatbubble-outline" label={t('spaces.unread')} />
              </Wrap>
            )}
          </Choice>
        ))}
      </Stack>
    </Sheet>
  );
}
