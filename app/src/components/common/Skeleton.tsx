import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useIsMotionReduced } from '../../context/MotionContext';
import { useIsLoadSlow } from '../../hooks/useIsLoadSlow';
import { SkeletonItem, type SkeletonShape } from './SkeletonItem';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  label?: string;
  shape?: SkeletonShape;
  rowCount?: number;
  columnCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Placeholders in the shape of the content that is loading. Each row is fainter than the last. */
export function Skeleton({ label = 'Loading', style, ...gridProps }: SkeletonProps): ReactElement {
  const isLoadSlow = useIsLoadSlow();
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      {isLoadSlow && <SkeletonGrid {...gridProps} />}
    </View>
  );
}

function SkeletonGrid({
  shape = 'rows',
  rowCount = 5,
  columnCount = 1,
}: Omit<SkeletonProps, 'label' | 'style'>): ReactElement {
  const opacity = usePulseOpacity();
  return (
    <Animated.View style={{ flexDirection: 'row', flexWrap: 'wrap', opacity }}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <View
          key={index}
          style={{
            width: `${100 / columnCount}%`,
            opacity: 1 - Math.floor(index / columnCount) / rowCount,
          }}
        >
          <SkeletonItem shape={shape} />
        </View>
      ))}
    </Animated.View>
  );
}

function usePulseOpacity(): Animated.Value {
  const { hasNativeAnimationDriver } = useDevice();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [PULSE_MIN_OPACITY, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        // An endless interaction would keep a `FlatList` from rendering more rows.
        isInteraction: false,
        useNativeDriver: hasNativeAnimationDriver,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [hasNativeAnimationDriver, isMotionReduced, opacity]);
  return opacity;
}
