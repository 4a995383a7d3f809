import type { TermsVersion } from '@mendalong/shared/contracts/providerSettings';
import { languageSchema } from '@mendalong/shared/text/language';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { Screen } from '../../../components/ui/Screen';
import { TermsCards } from '../../consent/components/TermsCards';

type Props = StaticScreenProps<{ terms: TermsVersion }>;

export function TermsVersionScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { wording } = route.params.terms;
  return (
    <Screen>
      {languageSchema.options.map((language) => (
        <Stack key={language} $gap="xs">
          <GroupLabel>{t(`terms.in.${language}.heading`)}</GroupLabel>
          <TermsCards wording={wording[language]} />
        </Stack>
      ))}
    </Screen>
  );
}
