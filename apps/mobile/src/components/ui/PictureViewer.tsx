import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Stack } from './layout';
import { QueuedModal } from './QueuedModal';
import { Text } from './Text';
import { ZoomablePicture, type ShownPicture } from './ZoomablePicture';

interface Props {
  picture: ShownPicture;
  onClose: () => void;
}

/** One picture over the whole screen. Mount it to open it. Inside a sheet, use `ZoomablePicture`. */
export function PictureViewer({ picture, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <QueuedModal label={picture.description} onClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Page
          onAccessibilityEscape={onClose}
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <ScrollView style={{ flexGrow: 0, maxHeight: '25%' }}>
            <Margins>
              <Text variant="strong" centered>
                {picture.description}
              </Text>
            </Margins>
          </ScrollView>
          <ZoomablePicture picture={picture} />
          <Margins>
            <Button label={t('common.close')} onPress={onClose} />
          </Margins>
        </Page>
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Margins = styled(Stack)`
  padding: ${({ theme }) => theme.space.md}px ${({ theme }) => theme.space.lg}px;
`;
