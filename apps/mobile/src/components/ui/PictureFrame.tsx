import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { LeadingIcon } from './Icon';
import { Centered } from './layout';
import { Text } from './Text';
import type { Size } from './zoom';

/** A taller picture gets margins at its sides, or it would fill the screen. */
const NARROWEST_SHAPE = 3 / 4;

interface Props {
  size: Size;
  /** Null for a picture that has not reached the phone. */
  source: ImageSource | null;
}

/** A picture that has its shape before it loads. What it shows must be in words beside it. */
export function PictureFrame({ size, source }: Props): ReactElement {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string>();
  const canShow = source !== null && source.uri !== failedUri;
  return (
    <Frame>
      <Shape style={{ aspectRatio: Math.max(NARROWEST_SHAPE, size.width / size.height) }} />
      {canShow ? (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="contain"
          // A copy on disk would outlast signing out.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(source.uri)}
        />
      ) : (
        <Absence $gap="xxs">
          <LeadingIcon name="image-outline" size={24} />
          <Text variant="small" ink="secondary" centered>
            {t(source ? 'pictures.failed' : 'pictures.notHere')}
          </Text>
        </Absence>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.field};
`;

const Shape = styled.View`
  width: 100%;
`;

/** Lies over the shape, and makes the frame taller if its words need more room. */
const Absence = styled(Centered)`
  width: 100%;
  margin-left: -100%;
  padding: ${({ theme }) => theme.space.xs}px;
`;
