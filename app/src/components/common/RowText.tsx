import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

interface RowTextProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

/** The wrapping title and subtitle that fill the middle of a row. */
export function RowText({ title, subtitle, titleColor, children }: RowTextProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flex: 1, gap: spacing.xxs },
}));
