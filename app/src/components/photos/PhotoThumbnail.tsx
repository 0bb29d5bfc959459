import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/common';
import { radii } from '@theme/layout';
import { getBackgroundStyle, getSquareStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { PhotoImage } from './PhotoImage';

/** The default `size` matches the icon of a list row. */
export function PhotoThumbnail({
  photoId,
  size = 42,
}: {
  photoId: string;
  size?: number;
}): ReactElement {
  const { tint } = useTheme().tones.navy;
  return (
    <View style={[styles.frame, getSquareStyle(size), getBackgroundStyle(tint)]}>
      <PhotoImage
        key={photoId}
        photoId={photoId}
        size="thumbnail"
        placeholder={<Icon name="image-outline" />}
        renderFailure={() => <Icon name="image-off-outline" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
