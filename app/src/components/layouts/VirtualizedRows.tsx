import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** FlashList's default of two rows takes a render and a layout for each pair of visible rows. */
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 12 };

/** The default on a phone. A browser's default is twice as far. */
const DRAW_DISTANCE = 250;

/** About the length of a screen transition. Scrolling renders rows meanwhile. */
const OVERSCAN_DELAY_MS = 350;

/** A FlashList that renders the rows outside the viewport only after the first ones are painted. */
export function VirtualizedRows<Item>(props: FlashListProps<Item>): ReactElement {
  const [drawDistance, setDrawDistance] = useState(0);
  const hasRows = Boolean(props.data?.length);

  useEffect(() => {
    if (!hasRows) return undefined;
    const timer = setTimeout(
      () => startTransition(() => setDrawDistance(DRAW_DISTANCE)),
      OVERSCAN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasRows]);

  return (
    <FlashList
      {...props}
      overrideProps={FIRST_DRAW_OPTIONS}
      drawDistance={drawDistance}
      // FlashList wraps this in an animated component, and its default already is one.
      renderScrollComponent={ScrollView}
    />
  );
}
