import { dashboardScopeSchema, type DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';

interface Props {
  scope: DashboardFilter['scope'];
  onChange: (scope: DashboardFilter['scope']) => void;
}

/** Words with a line under the chosen one. Chips would leave no room for the buttons beside them. */
export function ScopeSwitch({ scope, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Wrap role="radiogroup" aria-label={t('dashboard.scope')} style={{ maxWidth: '100%', gap: 0 }}>
      {dashboardScopeSchema.options.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === scope}
          onPress={() => onChange(value)}
        >
          <Face $isChosen={value === scope}>
            <Text variant="label" ink={value === scope ? 'accent' : 'secondary'}>
              {t(`dashboard.scopes.${value}`)}
            </Text>
          </Face>
        </Touchable>
      ))}
    </Wrap>
  );
}

const Face = styled.View<{ $isChosen: boolean }>`
  align-items: center;
  justify-content: center;
  min-width: ${({ theme }) => theme.size.target}px;
  min-height: ${({ theme }) => theme.size.target}px;
  padding: 0 ${({ theme }) => theme.space.xs}px;
  border-bottom-width: 3px;
  border-bottom-color: ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : 'transparent')};
`;
