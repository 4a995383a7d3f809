import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Fill, Stack, Wrap } from './layout';
import { heldInFrame, LARGEST_SCALE, WHOLE_PICTURE, zoomedBy, type Size, type Zoom } from './zoom';

const STEP = 2;

export interface ShownPicture extends Size {
  source: ImageSource;
  description: string;
}

/** Fills the height that it is given. It has buttons too, because not every hand can pinch. */
export function ZoomablePicture({ picture }: { picture: ShownPicture }): ReactElement {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  const { scale, right, down } = heldInFrame(zoom, picture, frame);

  function adjust(change: (current: Zoom) => Zoom): void {
    setZoom((current) => heldInFrame(change(current), picture, frame));
  }
  const zoomBy = (factor: number): void => adjust((current) => zoomedBy(current, factor));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(scaleChange));
  const drag = Gesture.Pan()
    .runOnJS(true)
    // While the whole picture shows, a drag scrolls whatever is around it.
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      adjust((current) => ({
        ...current,
        right: current.right + changeX,
        down: current.down + changeY,
      }))
    );

  return (
    <Stack style={{ flex: 1 }}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
        <Frame collapsable={false} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Fill
            pointerEvents="none"
            style={{ transform: [{ translateX: right }, { translateY: down }, { scale }] }}
          >
            <Image
              accessible
              source={picture.source}
              accessibilityLabel={picture.description}
              contentFit="contain"
              allowDownscaling={false}
              // A copy on disk would outlast signing out.
              cachePolicy="none"
              style={{ flex: 1 }}
            />
          </Fill>
        </Frame>
      </GestureDetector>
      <Wrap style={{ justifyContent: 'center' }}>
        <Button
          small
          repeats
          variant="tinted"
          icon="remove"
          label={t('pictures.zoomOut')}
          disabled={scale === 1}
          onPress={() => zoomBy(1 / STEP)}
        />
        <Button
          small
          repeats
          variant="tinted"
          icon="add"
          label={t('pictures.zoomIn')}
          disabled={scale === LARGEST_SCALE}
          onPress={() => zoomBy(STEP)}
        />
      </Wrap>
    </Stack>
  );
}

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
`;
