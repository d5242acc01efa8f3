import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DocumentActions } from './DocumentActions';
import { DocumentBody, type DocumentBodyProps } from './DocumentBody';
import { DocumentNotices } from './DocumentNotices';
import { hasSideToolbar } from './viewerLayout';

export function DocumentContent(props: DocumentBodyProps): ReactElement {
  const { document, layout, onClose } = props;
  return (
    <>
      <DocumentNotices document={document} />
      <View style={hasSideToolbar(layout) ? styles.columns : styles.fill}>
        <DocumentBody {...props} />
        <DocumentActions document={document} layout={layout} onCloseViewer={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
});
