import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, BrandMark, Button, Card, Screen, type Action } from '../common';

/** The height of the tallest form's page. All pages use it, so the mark has one position. */
const MAX_CONTENT_HEIGHT = 720;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  description?: string;
  footerText?: string;
  footerAction: Action;
  belowFooter?: ReactElement;
}

/** The page of every screen before the cabinet: the brand, one form card and one alternative. */
export function AuthLayout({
  title,
  description,
  footerText,
  footerAction,
  belowFooter,
  children,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingTop = Math.max(0, useWindowDimensions().height - MAX_CONTENT_HEIGHT) / 3;

  return (
    <Screen scroll>
      <View role="main" style={[styles.column, { paddingTop }]}>
        <View style={styles.brand}>
          <BrandMark />
          <AppText variant="display" align="center" maxFontSizeMultiplier={1.5} style={styles.name}>
            Drawerful
          </AppText>
          <AppText color="textSecondary" align="center">
            Your team's filing cabinet
          </AppText>
        </View>
        <Card style={styles.card}>
          <View style={styles.titles}>
            <AppText role="heading" aria-level={1} variant="title">
              {title}
            </AppText>
            {description ? (
              <AppText variant="small" color="textSecondary">
                {description}
              </AppText>
            ) : null}
          </View>
          {children}
        </Card>
        <View style={styles.footer}>
          {footerText ? (
            <AppText variant="small" color="textSecondary" align="center" style={styles.footerText}>
              {footerText}
            </AppText>
          ) : null}
          <Button {...footerAction} compact variant="text" />
        </View>
        {belowFooter}
      </View>
    </Screen>
  );
}

const createStyles = defineStyles(({ radii, shadows, sizes, spacing }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
  },
  brand: { alignItems: 'center', marginTop: spacing.sm, marginBottom: spacing.lg },
  name: { marginTop: spacing.sm },
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.xl, boxShadow: shadows.medium },
  titles: { gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  footerText: { maxWidth: '100%' },
}));
