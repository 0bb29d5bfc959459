import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@theme/layout';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Row } from './Stack';

type SectionHeadingProps = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <Row wrap style={styles.heading}>
      <AppText role="heading" variant="sectionLabel" tone="red">
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strongCaption">{action.label}</AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', marginTop: 4 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    marginVertical: -13,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
