import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '#components/ui/Banner.tsx';
import { useIsSheetOpen } from '#components/ui/SheetQueue.tsx';
import { termsQuery } from '#services/api/consent.ts';
import { useConnection, useSession, useStores } from '#store/hooks.ts';
import { hasNewTerms, isStaffSession } from '#store/session.ts';
import { useServerData } from '#store/useServerData.ts';

// The first four do not need the terms. The others show advice, which must come first.
const SCREENS_WITHOUT_BANNER: (keyof ReactNavigation.RootParamList)[] = [
  'Consent',
  'Join',
  'RequestDeletion',
  'UpdateNeeded',
  'Assessment',
  'SomethingWrong',
  'TakeReading',
  'WaitingReadings',
];

interface Props {
  /**
   * Whether the screen is open over the tabs. Consent does not interrupt a patient or carer there.
   */
  isOverTabs: boolean;
}

/** Says that the terms have changed, and opens Consent once nothing is under way. */
export function NewTermsBanner(props: Props): ReactElement | null {
  const { name } = useRoute();
  const isDue = useSession(hasNewTerms);
  if (!isDue || SCREENS_WITHOUT_BANNER.some((screen) => screen === name)) return null;
  return <DueBanner {...props} />;
}

function DueBanner({ isOverTabs }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useSession(isStaffSession);
  const shouldAsk = useIsTimeToAsk() && (isStaff || !isOverTabs);

  useFocusEffect(
    useCallback(() => {
      if (shouldAsk) navigation.navigate('Consent');
    }, [navigation, shouldAsk])
  );

  return (
    <Banner
      tone="info"
      icon="document-text-outline"
      message={t('consent.changedBanner')}
      onPress={() => navigation.navigate('Consent')}
    />
  );
}

/** False while the terms cannot be fetched, because Consent would then block Today. */
function useIsTimeToAsk(): boolean {
  const terms = useServerData(termsQuery());
  const isOffline = useConnection((connection) => connection.isOffline);
  const timing = useSession((session) => session.consentTiming);
  const holdsInput = useStore(useStores().unsavedInput, ({ holders }) => holders > 0);
  const isSheetOpen = useIsSheetOpen();

  if (isOffline || !terms.data || terms.failure !== undefined) return false;
  return timing === 'now' || (timing === 'whenFree' && !holdsInput && !isSheetOpen);
}
