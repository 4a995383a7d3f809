import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { EmergencyButton } from '#features/help/components/EmergencyButton.tsx';
import { useStores } from '#store/hooks.ts';
import { ResetQuestion } from '../components/ResetQuestion';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const { loss, emergencyPhone } = useStore(useStores().recovery);
  const [isAsking, setAsking] = useState(false);

  return (
    // The app's own container has gone with the crash, and the kit's notices need one.
    <NavigationContainer>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.page }}>
        <ScrollView contentContainerStyle={{ flexGrow: 1, padding: space.lg, gap: space.lg }}>
          <EmergencyHelp phone={emergencyPhone} />
          <Stack style={{ flexGrow: 1, justifyContent: 'center' }}>
            {loss && isAsking ? (
              <ResetQuestion
                loss={loss}
                onReset={resetErrorBoundary}
                onCancel={() => setAsking(false)}
              />
            ) : (
              <>
                <EmptyState
                  icon="bandage-outline"
                  tone="warning"
                  title={loss ? t('recovery.title') : t('common.crashTitle')}
                  body={loss ? t('recovery.body') : t('common.crashBody')}
                />
                <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
                {loss && (
                  <Button
                    variant="plain"
                    tone="error"
                    label={t('recovery.offer')}
                    onPress={() => setAsking(true)}
                  />
                )}
              </>
            )}
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </NavigationContainer>
  );
}

function EmergencyHelp({ phone }: { phone: string | null }): ReactElement {
  const { t } = useTranslation();
  if (phone !== null) return <EmergencyButton variant="tinted" phone={phone} />;
  return (
    <Card>
      <Row
        icon="medkit-outline"
        tone="error"
        title={t('help.emergency')}
        caption={t('recovery.callLocalNumber')}
      />
    </Card>
  );
}
