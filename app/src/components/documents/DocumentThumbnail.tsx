import type { DocumentSummary } from '@drawerful/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useApi } from '../../context/ApiContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from '../common';

type ThumbnailDocument = Pick<DocumentSummary, 'id' | 'firstPage' | 'needsPassword'>;

export function DocumentThumbnail({ document }: { document: ThumbnailDocument }): ReactElement {
  const styles = useStyles(createStyles);
  const api = useApi();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const { id, firstPage, needsPassword } = document;

  return (
    <View aria-hidden style={styles.frame}>
      {firstPage && !needsPassword && !hasFailed ? (
        <Image
          source={api.pages.getImageSource(id, firstPage, 'thumb')}
          onError={handleError}
          style={styles.image}
        />
      ) : (
        <Icon name={needsPassword ? 'file-lock' : 'file-document'} size={22} color="primary" />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, tints }) => ({
  frame: {
    width: 40,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tints.primary,
  },
  image: { width: '100%', height: '100%' },
}));
