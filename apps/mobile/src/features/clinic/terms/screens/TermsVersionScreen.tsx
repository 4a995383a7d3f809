import { languageSchema } from '@mendalong/shared/text/language';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { TermsCards } from '#features/people/components/TermsCards.tsx';
import { termsVersionsQuery } from '#services/api/providerSettings.ts';
import { usePagedData } from '#store/usePagedData.ts';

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
