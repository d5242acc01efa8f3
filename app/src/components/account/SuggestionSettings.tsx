import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useAiConsent } from '../../hooks/useAiConsent';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { IconTile, SettingsGroup, SwitchRow } from '../common';
import { ConsentSheet } from '../suggestions/ConsentSheet';

export function SuggestionSettings(): ReactElement {
  const styles = useStyles(createStyles);
  const { suggestionsAvailable } = useMember();
  const { consent, saveConsent } = useAiConsent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAllowed = consent === 'allowed';

  return (
    <>
      <SettingsGroup title="Scanning">
        <View style={styles.row}>
          <IconTile icon="creation" />
          <View style={styles.control}>
            <SwitchRow
              label="AI Suggestions"
              description={
                suggestionsAvailable
                  ? 'Sends page 1 to an outside AI service to suggest a name and folder'
                  : 'Not available: no AI service is set up on this server'
              }
              value={isAllowed}
              // Consent can be withdrawn even while there is no service.
              disabled={!suggestionsAvailable && !isAllowed}
              onValueChange={(isOn) => (isOn ? setIsSheetVisible(true) : saveConsent('off'))}
            />
          </View>
        </View>
      </SettingsGroup>
      <ConsentSheet
        isVisible={isSheetVisible}
        onAnswer={(answer) => {
          setIsSheetVisible(false);
          saveConsent(answer);
        }}
      />
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  control: { flex: 1 },
}));
