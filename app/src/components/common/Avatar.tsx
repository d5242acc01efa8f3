import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

const FONT_SIZE_RATIO = 0.42;

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles(createStyles);
  const initial = Array.from(name)[0]?.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant="bodyStrong"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
