import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const MAXIMUM_SCALE = 5;
const TOGGLE_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

type ViewerGestures = {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  toggleZoom(): void;
  changePhotoIndex(step: 1 | -1): void;
};

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise turns the page. */
export function useViewerGestures(onIndexStep: (step: 1 | -1) => void): ViewerGestures {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale: number): void {
    const overflow = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  }

  function changePhotoIndex(step: 1 | -1): void {
    onIndexStep(step);
    offsetX.set(step * width);
    animateToScale(1);
  }

  const toggleZoom = (): void => animateToScale(scale.get() > 1 ? 1 : TOGGLE_SCALE);

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAXIMUM_SCALE)),
    onDeactivate: () => animateToScale(scale.get()),
  });
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onUpdate({ changeX, changeY }) {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    },
    onDeactivate({ translationX, canceled }) {
      if (!canceled && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        changePhotoIndex(translationX < 0 ? 1 : -1);
      else animateToScale(scale.get());
    },
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: toggleZoom,
  });

  return {
    toggleZoom,
    changePhotoIndex,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: useAnimatedStyle(
      () => ({
        transform: [
          { translateX: offsetX.get() },
          { translateY: offsetY.get() },
          { scale: scale.get() },
        ],
      }),
      [offsetX, offsetY, scale],
    ),
  };
}
