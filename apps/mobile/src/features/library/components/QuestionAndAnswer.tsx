import type { ContentQuestion } from '@mendalong/shared/contracts/library';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  question: ContentQuestion;
  children?: ReactNode;
}

export function QuestionAndAnswer({ question, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { words, askedAt, answer } = question;
  return (
    <Panel>
      <Stack $gap="xxs">
        <Text variant="caption" ink="secondary">
          {t('library.asked', { when: format.dateTime(askedAt) })}
        </Text>
        <Text>{words || t('library.noWords')}</Text>
      </Stack>
      {answer && (
        <Stack $gap="xxs">
          <Text variant="caption" ink="success">
            {t(answer.staffName === null ? 'library.answered' : 'library.answeredBy', {
              name: answer.staffName,
              when: format.dateTime(answer.answeredAt),
            })}
          </Text>
          {answer.words !== '' && <Text>{answer.words}</Text>}
        </Stack>
      )}
      {children}
    </Panel>
  );
}

const Panel = styled(Stack)`
  padding: ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.field};
`;
