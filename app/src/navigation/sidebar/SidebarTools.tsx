import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ToolbarButton } from '../../components/common/ToolbarButton';
import { useMember } from '../../context/AuthContext';
import { useCanFile } from '../../hooks/useCanFile';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { OWNER_SCREENS } from '../ownerScreens';
import { SidebarItem } from './SidebarItem';
import { useSidebarLink } from './useSidebarLink';

const SEND_IN_TOOLS = [{ name: 'Import', icon: 'upload' }] as const;
const MEMBER_TOOLS = [...SEND_IN_TOOLS, { name: 'Export', icon: 'download' }] as const;
const OWNER_TOOLS = [...MEMBER_TOOLS, ...OWNER_SCREENS];

interface ToolLinkProps {
  tool: (typeof OWNER_TOOLS)[number];
  isSelected: boolean;
}

function ToolLink({ tool, isSelected }: ToolLinkProps): ReactElement {
  const styles = useStyles(createStyles);
  const linkProps = useSidebarLink({
    destination: { screen: tool.name, params: undefined },
    isSelected,
  });
  return (
    <ToolbarButton
      {...linkProps}
      label={tool.name}
      icon={tool.icon}
      color={isSelected ? 'primary' : 'neutral'}
      style={[styles.link, isSelected && styles.selectedLink]}
    />
  );
}

/** An owner's five links share one row, which leaves the sidebar's height to the folders. */
export function SidebarTools({ routeName }: { routeName: string | undefined }): ReactElement {
  const styles = useStyles(createStyles);
  const isOwner = useMember().role === 'owner';
  const memberTools = useCanFile() ? MEMBER_TOOLS : SEND_IN_TOOLS;

  if (isOwner) {
    return (
      <View style={styles.row}>
        {OWNER_TOOLS.map((tool) => (
          <ToolLink key={tool.name} tool={tool} isSelected={tool.name === routeName} />
        ))}
      </View>
    );
  }
  return (
    <>
      {memberTools.map(({ name, icon }) => (
        <SidebarItem
          key={name}
          label={name}
          icon={icon}
          isSelected={name === routeName}
          destination={{ screen: name, params: undefined }}
        />
      ))}
    </>
  );
}

const createStyles = defineStyles(({ spacing, tints }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, paddingVertical: spacing.sm },
  selectedLink: { backgroundColor: tints.primary },
}));
