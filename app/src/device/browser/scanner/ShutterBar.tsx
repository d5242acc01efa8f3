import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Button, Touchable } from '../../../components/common';
import { defineStyles, useStyles } from '../../../hooks/useStyles';

const SHUTTER_SIZE = 72;

interface ShutterBarProps {
  canCapture: boolean;
  /** Null until a page is kept. */
  lastPageUri: string | null;
  onCapture(): void;
  onDone(): void;
}

export function ShutterBar({
  canCapture,
  lastPageUri,
  onCapture,
  onDone,
}: ShutterBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const shutterRef = useRef<View>(null);
  // Not on mount: the modal must first record the element that regains the focus when it closes.
  const shouldFocus = useDeferredValue(canCapture, false);

  useEffect(() => {
    if (shouldFocus) shutterRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        {lastPageUri && (
          <Image
            aria-label="Last scanned page"
            source={{ uri: lastPageUri }}
            style={styles.thumbnail}
          />
        )}
      </View>
      <Touchable
        ref={shutterRef}
        aria-label="Take picture"
        disabled={!canCapture}
        onPress={onCapture}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.end}>{lastPageUri && <Button label="Done" onPress={onDone} />}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
  thumbnail: { width: 48, height: 62, borderRadius: radii.sm },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onViewer,
    borderRadius: radii.round,
    outlineOffset: spacing.xs,
  },
  shutterCenter: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
}));
