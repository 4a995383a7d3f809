import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { resultsOf } from '@mendalong/shared/rules/responseResults';
import { describeDirection, responseWords } from '@mendalong/shared/text/responseWords';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Spread, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** Each scale, and why any score is missing. A total that has a score is in the card's heading. */
export function ResponseResults({
  response,
}: {
  response: AssessmentResponse;
}): ReactElement | null {
  const format = useFormat();
  const words = responseWords[format.language];
  const results = resultsOf(response).filter(({ scaleId }) => scaleId || response.score === null);
  if (results.length === 0) return null;

  return (
    <Ruled $gap="xs">
      {results.map(({ scaleId = 'total', name = words.total, isHigherBetter, score }) => {
        const hasScore = typeof score === 'number';
        const remark = hasScore
          ? describeDirection(isHigherBetter, format.language)
          : words.noScore[score];
        return (
          <View key={scaleId} accessible>
            <Spread $gap="xxs">
              <Text variant="strong">{name}</Text>
              {hasScore && (
                <Text variant="strong" ink="accent">
                  {format.number(score)}
                </Text>
              )}
            </Spread>
            {remark && (
              <Text variant="small" ink={hasScore ? 'secondary' : 'warning'}>
                {remark}
              </Text>
            )}
          </View>
        );
      })}
    </Ruled>
  );
}

const Ruled = styled(Stack)`
  padding: ${({ theme }) => theme.space.sm}px 0;
  border-top-width: 1px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`;
