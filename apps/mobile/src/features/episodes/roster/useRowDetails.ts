import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { useTranslation } from 'react-i18next';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { colleaguesQuery } from '#services/api/staff.ts';
import { useProfile } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';

/** Words what a row will be enrolled with, so that staff can see a cell that was misread. */
export function useRowDetails(): (request: EnrolRequest) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { user, provider } = useProfile();
  const pathways = useServerData(pathwaysQuery()).data;
  const colleagues = useServerData(colleaguesQuery()).data;

  function describeStart({ startDate, startTime }: EnrolRequest): string {
    const date = format.date(startDate);
    if (!startTime) return t('roster.starts', { date });
    return t('roster.startsAt', { date, time: format.clockTime(startTime) });
  }

  function describeInvite({ channel, email, phone }: EnrolRequest): string {
    const address = channel === 'email' ? email : formatPhone(phone, provider.country);
    return t('roster.inviteTo', { address });
  }

  function describeAssignee({ assigneeId }: EnrolRequest): string[] {
    const colleague = colleagues?.find(({ id }) => id === assigneeId && id !== user.id);
    return colleague ? [t('roster.assignedTo', { name: colleague.name })] : [];
  }

  function describePlan({ pathwayId, options, targets }: EnrolRequest): string[] {
    const pathway = pathways?.find(({ id }) => id === pathwayId);
    const lines: string[] = [];
    for (const { id, label } of pathway?.options ?? []) {
      const answer = options?.[id] ?? null;
      if (answer !== null) lines.push(`${label}: ${t(answer ? 'ownPlan.yes' : 'ownPlan.no')}`);
    }
    for (const { field, label } of pathway?.targets ?? []) {
      const amount = targets?.[field];
      if (amount !== undefined) lines.push(`${label}: ${amounts.withUnit(field, amount)}`);
    }
    return lines;
  }

  return (request) => [
    t('roster.born', { date: format.date(request.dateOfBirth) }),
    describeStart(request),
    describeInvite(request),
    ...describeAssignee(request),
    ...describePlan(request),
  ];
}
