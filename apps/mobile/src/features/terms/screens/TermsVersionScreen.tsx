import { languageSchema } from '@mendalong/shared/text/language';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { termsVersionsQuery } from '../../../services/api/providerSettings';
import { usePagedData } from '../../../store/usePagedData';
import { TermsCards } from '../../consent/components/TermsCards';

type Props = StaticScreenProps<{ version: number }>;

export function TermsVersionScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const versions = usePagedData(termsVersionsQuery());
  const terms = versions.data?.find(({ version }) => version === route.params.version);
  if (!terms) return <PendingScreen source={versions} />;

  return (
    <Screen>
      {languageSchema.options.map((language) => (
        <Stack key={language} $gap="xs">
          <GroupLabel>{t(`terms.in.${language}.heading`)}</GroupLabel>
          <TermsCards wording={terms.wording[language]} />
        </Stack>
      ))}
    </Screen>
  );
}
