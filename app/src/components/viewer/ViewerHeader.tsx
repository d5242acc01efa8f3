import type { Cabinet, DocumentDetail } from '@drawerful/contract';
import type { ReactElement, ReactNode } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { Header } from '../common';
import { AccessHeaderActions } from '../locks/AccessHeaderActions';
import { findLockedContainer, toLockableDocument } from '../locks/lockableItem';
import { getLocationName } from '../search/locationNames';
import { AccessBadges } from './AccessBadges';
import { hasSideToolbar, type ViewerLayout } from './viewerLayout';

interface ViewerHeaderProps {
  document: DocumentDetail | undefined;
  layout: ViewerLayout | undefined;
  /** Follows the header's own actions. */
  action?: ReactNode;
  onClose(): void;
}

function summarizeDocument(document: DocumentDetail, cabinet: Cabinet | undefined): string {
  const { folderId, paperDate, dueDate, expiryDate } = document;
  return joinDetails([
    getLocationName(cabinet, folderId),
    formatCalendarDate(paperDate),
    dueDate && `Due ${formatCalendarDate(dueDate)}`,
    expiryDate && `Expires ${formatCalendarDate(expiryDate)}`,
  ]);
}

/** Carries what `layout` has no other room for: a summary of the details, or the Lock button. */
export function ViewerHeader({
  document,
  layout,
  action,
  onClose,
}: ViewerHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const { data: cabinet } = useCabinet();
  const hasSummary = document !== undefined && layout === 'sideToolbar';

  function renderActions(): ReactNode {
    if (hasSummary) return <AccessBadges document={document} style={styles.badges} />;
    if (document && layout && !hasSideToolbar(layout)) {
      return (
        <AccessHeaderActions
          item={toLockableDocument(document)}
          hasInheritedLock={findLockedContainer(cabinet, document.folderId) !== undefined}
        />
      );
    }
    return null;
  }

  return (
    <Header
      title={document?.name ?? 'Paper'}
      subtitle={hasSummary ? summarizeDocument(document, cabinet) : undefined}
      actions={
        <>
          {renderActions()}
          {action}
        </>
      }
      onBack={onClose}
      backLabel={isWide ? 'Close paper' : 'Back'}
      backIcon={isWide ? 'close' : 'arrow-left'}
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  badges: { paddingRight: spacing.sm },
}));
