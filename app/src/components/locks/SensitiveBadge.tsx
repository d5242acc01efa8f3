import type { ReactElement } from 'react';
import { Badge } from '../common';

export function SensitiveBadge(): ReactElement {
  return <Badge label="Sensitive" icon="shield-lock" tone="warning" />;
}
