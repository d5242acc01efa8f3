import type { Role } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../common';

export function RoleBadge({ role }: { role: Role }): ReactElement {
  return (
    <View>
      {role === 'owner' ? (
        <Badge label="Owner" tone="warning" />
      ) : (
        <Badge label="Member" tone="info" />
      )}
    </View>
  );
}
