import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '@theme/colors';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={brandColors.white} />
        <Path
          fill={brandColors.navy}
          fillRule="evenodd"
          d="M48 18 73 29v16.5C73 60.5 62.5 74.3 48 78 33.5 74.3 23 60.5 23 45.5V29ZM48 32 32.5 47H37v12h8v-9h6v9h8V47h4.5Z"
        />
      </Svg>
    </View>
  );
}
