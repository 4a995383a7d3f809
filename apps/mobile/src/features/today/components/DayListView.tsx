import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline } from '#components/ui/layout.ts';
import { LeadCard } from '#components/ui/LeadCard.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { Arrangement } from '../arrangeDay';

interface Props {
  arrangement: Arrangement;
  /** Gives nothing for what has left the plan since it was arranged. */
  rowOf: (id: string) => ReactElement | undefined;
  hasSkipped?: boolean;
  /** Stands under what is still to do, so that its arrival moves no row. */
  children: ReactNode;
}

/** Needs no space and no outbox, so the preview of a draft pathway draws the same list. */
export function DayListView({ arrangement, rowOf, hasSkipped, children }: Props): ReactElement {
  const { lead, groups, settledIds } = arrangement;
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const leadRow = lead && rowOf(lead.id);

  return (
    <>
      {leadRow && (
        <Lead>
          <Tab>
            <Text role="heading" variant="caption" ink="onAccent">
              {t('today.next')}
            </Text>
          </Tab>
          {leadRow}
        </Lead>
      )}
      {groups.map(({ name, ids }) => (
        <RowGroup key={name} label={t(`today.groups.${name}`)}>
          {ids.map(rowOf)}
        </RowGroup>
      ))}
      {children}
      {settledIds.length > 0 && (
        <Touchable aria-expanded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)}>
          <FoldLine $gap="xs">
            <Text variant="label" ink="secondary">
              {t(hasSkipped ? 'today.doneOrSkipped' : 'today.done')}
            </Text>
            <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} />
          </FoldLine>
        </Touchable>
      )}
      {isUnfolded && settledIds.length > 0 && <RowGroup>{settledIds.map(rowOf)}</RowGroup>}
    </>
  );
}

const Lead = styled(LeadCard)`
  gap: ${({ theme }) => theme.space.xxs}px;
  margin-top: ${({ theme }) => theme.space.xxs}px;
  padding: 0 14px ${({ theme }) => theme.space.sm}px;
`;

/** Sits on the card's outline, to take no line of its own. */
const Tab = styled.View`
  align-self: flex-start;
  margin-top: -11px;
  padding: 2px ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.badge}px;
  background-color: ${({ theme }) => theme.tones.accent.ink};
`;

const FoldLine = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;
