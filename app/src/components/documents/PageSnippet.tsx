import type { PageMatch } from '@drawerful/contract';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common';

interface PageSnippetProps {
  match: PageMatch;
  showsPageNumber: boolean;
}

/** The snippet has no line limit, because truncation could hide a highlighted word. */
export function PageSnippet({ match, showsPageNumber }: PageSnippetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { snippet, highlights, pageNumber } = match;

  return (
    <AppText variant="small" color="textSecondary">
      {showsPageNumber && <Text style={styles.pageNumber}>Page {formatNumber(pageNumber)} · </Text>}
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {snippet.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text style={styles.highlight}>{snippet.slice(start, end)}</Text>
        </Fragment>
      ))}
      {snippet.slice(highlights.at(-1)?.end ?? 0)}
    </AppText>
  );
}

const createStyles = defineStyles(({ colors, tints }) => ({
  pageNumber: { fontWeight: '600' },
  highlight: { fontWeight: '700', color: colors.primary, backgroundColor: tints.primary },
}));
