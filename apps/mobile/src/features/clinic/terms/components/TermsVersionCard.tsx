import {
  SAMPLE_TERMS_VERSION,
  type TermsVersion,
} from '@mendalong/shared/contracts/providerSettings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  terms: TermsVersion;
  isCurrent: boolean;
}

export function TermsVersionCard({ terms, isCurrent }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="document-text-outline"
      tone={isCurrent ? 'accent' : 'neutral'}
      title={t('terms.version', { version: terms.version })}
      caption={t('terms.publishedOn', { date: format.dateOf(terms.publishedAt) })}
      onPress={() => navigation.navigate('TermsVersion', { version: terms.version })}
    >
      <Wrap $gap="xs">
        {isCurrent ? (
          <Badge tone="success" icon="checkmark" label={t('terms.inForce')} />
        ) : (
          <Badge label={t('terms.replaced')} />
        )}
        {terms.version === SAMPLE_TERMS_VERSION && (
          <Badge tone="warning" label={t('terms.sample')} />
        )}
      </Wrap>
    </LinkCard>
  );
}
