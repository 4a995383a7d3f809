import {
  SAMPLE_TERMS_VERSION,
  type TermsVersion,
} from '@mendalong/shared/contracts/providerSettings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Text } from '#components/ui/Text.tsx';
import { termsVersionsQuery } from '#services/api/providerSettings.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { TermsVersionCard } from '../components/TermsVersionCard';

const versionOf = (terms: TermsVersion): string => String(terms.version);

export function TermsVersionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const versions = usePagedData(termsVersionsQuery());
  const current = versions.data?.[0];

  return (
    <ListScreen
      source={versions}
      keyOf={versionOf}
      header={
        <>
          {current?.version === SAMPLE_TERMS_VERSION && (
            <Notice tone="warning" message={t('terms.sampleNotice')} />
          )}
          <Text ink="secondary">{t('terms.intro')}</Text>
        </>
      }
      renderItem={(terms) => <TermsVersionCard terms={terms} isCurrent={terms === current} />}
      empty={<Pending source={versions} />}
      footer={
        current && (
          <Button
            icon="create-outline"
            label={t('terms.write')}
            onPress={() => navigation.navigate('NewTerms', { replacesVersion: current.version })}
          />
        )
      }
    />
  );
}
