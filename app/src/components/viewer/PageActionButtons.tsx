import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../common';
import { usePageActions } from './usePageActions';

export function PageActionButtons({ document }: { document: DocumentDetail }): ReactElement | null {
  const actions = Object.values(usePageActions(document)).filter(({ isHidden }) => !isHidden);
  if (actions.length === 0) return null;

  return (
    <ButtonRow>
      {actions.map(({ label, icon, isBusy, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant="secondary"
          compact
          loading={isBusy}
          onPress={onPress}
        />
      ))}
    </ButtonRow>
  );
}
