import { firstNameOf, initialsOf } from '@mendalong/shared/rules/names';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { HelpButton } from '#features/help/components/HelpButton.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { useConnection, useProfile } from '#store/hooks.ts';
import { partOfDayAt } from '../arrangeDay';

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, provider } = useProfile();
  const isCramped = useIsCramped();
  const partOfDay = useConnection(({ lastTick }) => partOfDayAt(lastTick));

  return (
    <Inline $gap="xs">
      {!isCramped && <ProviderLogo provider={provider} size={44} />}
      <Fill>
        <Text variant="small" ink="secondary">
          {t(`today.${partOfDay}`)}
        </Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {firstNameOf(user.name)}
        </Text>
      </Fill>
      <HelpButton onSomethingWrong={() => navigation.navigate('SomethingWrong')} />
      {!isCramped && (
        <Touchable
          aria-label={`${initialsOf(user.name)}, ${t('account.profile')}`}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={user.name} />
        </Touchable>
      )}
    </Inline>
  );
}
