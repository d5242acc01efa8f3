import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button, ButtonRow, IconTile, Sheet } from '../common';
import { RowText } from '../common/RowText';

const CONSENT_TERMS = [
  {
    icon: 'creation',
    tone: 'primary',
    title: 'Only page 1 is sent out',
    description:
      'A picture of it goes to an outside AI service when you finish a scan or open a paper in the Filing Basket, even a sensitive one.',
  },
  {
    icon: 'shield-check',
    tone: 'success',
    title: 'The rest stays here',
    description:
      'Other pages, file names, your own folder names and your team list are never sent.',
  },
  {
    icon: 'cog',
    tone: 'info',
    title: 'You can change your mind',
    description: 'Turn AI Suggestions on or off at any time in Account.',
  },
] as const;

interface ConsentSheetProps {
  isVisible: boolean;
  /** Dismissing the sheet answers "off". */
  onAnswer(consent: 'allowed' | 'off'): void;
}

export function ConsentSheet({ isVisible, onAnswer }: ConsentSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const footer = (
    <ButtonRow>
      <Button label="Not now" variant="outline" onPress={() => onAnswer('off')} />
      <Button label="Allow" onPress={() => onAnswer('allowed')} />
    </ButtonRow>
  );

  return (
    <Sheet
      visible={isVisible}
      title="Allow AI Suggestions?"
      footer={footer}
      onClose={() => onAnswer('off')}
    >
      <AppText color="textSecondary">
        Drawerful can fill in a name and a folder for each paper. You check them before filing.
      </AppText>
      {CONSENT_TERMS.map(({ icon, tone, title, description }) => (
        <View key={title} style={styles.term}>
          <IconTile icon={icon} tone={tone} />
          <RowText title={title} subtitle={description} />
        </View>
      ))}
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  term: { flexDirection: 'row', gap: spacing.ms },
}));
