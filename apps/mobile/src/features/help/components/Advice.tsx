import { adviceIn, hasAdvice, urgencyOf } from '@mendalong/shared/rules/advice';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import type { ShownAdvice } from '../shownAdvice';
import { useCauseWording } from '../useCauseWording';
import { useIsMonitored } from '../useIsMonitored';
import { CallCard } from './CallCard';

interface Props {
  /** The first item decides the headline and the main button. */
  advice: ShownAdvice[];
  /** Given when the advice is for a space other than the open one. */
  patientName?: string;
  children?: ReactNode;
}

export function Advice({ advice, patientName, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const [lead] = advice;
  if (!lead) return null;

  const urgency = urgencyOf(lead.rule);
  const headline = t(`advice.headline.${urgency}`);
  return (
    <CallCard
      urgency={urgency}
      phones={provider}
      headline={patientName ? t('advice.forPatient', { name: patientName, headline }) : headline}
      footer={children}
    >
      <Sentences advice={advice} />
      <Delivery advice={advice} />
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
    </CallCard>
  );
}

/** Shows each distinct sentence once. Sentences in a row with the same cause name it once. */
function Sentences({ advice }: Pick<Props, 'advice'>): ReactElement[] {
  const { t } = useTranslation();
  const { language } = useProfile().user;
  const causeOf = useCauseWording();
  const sentenceOf = (item: ShownAdvice): string =>
    hasAdvice(item) ? adviceIn(language, item.rule) : t('advice.teamNeedsToKnow');

  const paragraphs = [...new Set(advice.map(sentenceOf))].map((sentence) => {
    const alike = advice.filter((item) => sentenceOf(item) === sentence);
    return {
      sentence,
      causes: [...new Set(alike.map(causeOf))].join('\n'),
      isEmergency: alike.some(({ rule }) => rule.action === 'emergency'),
    };
  });
  return paragraphs.map(({ sentence, causes, isEmergency }, position) => (
    <View key={sentence}>
      <Text variant={isEmergency ? 'strong' : 'body'}>{sentence}</Text>
      {causes !== paragraphs[position + 1]?.causes && (
        <Text variant="small" ink="secondary">
          {causes}
        </Text>
      )}
    </View>
  ));
}

function Delivery({ advice }: Pick<Props, 'advice'>): ReactElement | null {
  const { t } = useTranslation();
  const isMonitored = useIsMonitored();

  if (!isMonitored) return <Notice tone="warning" message={t('discharge.notMonitored')} />;
  if (advice.some(({ isUnsent }) => isUnsent)) {
    return <Notice tone="warning" message={t('help.notReceived')} />;
  }
  if (advice.every(({ isSeen }) => isSeen)) {
    return <Notice tone="success" message={t('advice.seen')} />;
  }
  return null;
}
