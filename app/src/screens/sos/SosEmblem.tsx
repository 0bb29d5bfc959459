import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@components/common';
import { brandColors, type Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radii } from '@theme/layout';

type SosEmblemProps = { size: number; tone?: Tone; icon?: IconName; text?: string };

/** A white disc with a halo, for a gradient background. It shows `icon`, or else `text`. */
export function SosEmblem({
  size,
  tone = 'red',
  icon,
  text = 'SOS',
}: SosEmblemProps): ReactElement {
  const color = brandColors[tone];
  const fontSize = Math.round(size * (text.length === 1 ? 0.5 : 0.3));
  return (
    <View style={[styles.halo, { padding: Math.round(size * 0.12) }]}>
      <View style={[styles.disc, { width: size, height: size }]}>
        {icon ? (
          <Icon name={icon} size={size * 0.48} color={color} />
        ) : (
          <AppText
            variant="display"
            color={color}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.pill, backgroundColor: brandColors.translucentWhite },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
  },
});
