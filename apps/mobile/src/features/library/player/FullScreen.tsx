import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill } from '#components/ui/layout.ts';
import { QueuedModal } from '#components/ui/QueuedModal.tsx';

/** Room for the three playing buttons in one row. */
const SIDE_WIDTH = 232;

interface Props {
  picture: ReactNode;
  caption: ReactNode;
  controls: ReactNode;
  onClose: () => void;
}

/** Turns with the phone. On its side there is little height, so the controls stand beside the picture. */
export function FullScreen({ picture, caption, controls, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isOnItsSide = width > height;
  return (
    <QueuedModal label={t('video.fullScreen')} onClose={onClose}>
      <Page
        $isOnItsSide={isOnItsSide}
        onAccessibilityEscape={onClose}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <Fill>
          <Stage>{picture}</Stage>
          <ScrollView style={{ flexGrow: 0, maxHeight: '50%' }}>{caption}</ScrollView>
        </Fill>
        <Controls $isOnItsSide={isOnItsSide} contentContainerStyle={CENTRED}>
          {controls}
        </Controls>
      </Page>
    </QueuedModal>
  );
}

const CENTRED = { flexGrow: 1, justifyContent: 'center' } as const;

const Page = styled.View<{ $isOnItsSide: boolean }>`
  flex: 1;
  flex-direction: ${({ $isOnItsSide }) => ($isOnItsSide ? 'row' : 'column')};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Stage = styled(Fill)`
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.behindVideo};
`;

const Controls = styled.ScrollView<{ $isOnItsSide: boolean }>`
  flex-grow: 0;
  width: ${({ $isOnItsSide }) => ($isOnItsSide ? `${SIDE_WIDTH}px` : '100%')};
  margin-bottom: ${({ theme }) => theme.space.sm}px;
`;
