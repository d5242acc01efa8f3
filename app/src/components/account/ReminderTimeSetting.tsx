import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { AppText, Chip, Notice, SettingsRow, Sheet } from '../common';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function ReminderTimeSetting(): ReactElement {
  const styles = useStyles(createStyles);
  const { reminderHour } = useMember();
  const update = useUpdateSettings();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  const selectedHour = update.isPending ? update.variables.reminderHour : reminderHour;

  return (
    <>
      <SettingsRow
        icon="clock-outline"
        tone="warning"
        title="Reminder time"
        subtitle={formatHour(reminderHour)}
        onPress={() => setIsEditing(true)}
      />
      <Sheet visible={isEditing} title="Reminder time" onClose={closeSheet} onClosed={update.reset}>
        <AppText variant="small" color="textSecondary">
          You get one reminder a day while papers are waiting in your Review Basket.
        </AppText>
        {update.isError && <Notice tone="error" message={getErrorMessage(update.error)} />}
        <View role="radiogroup" aria-label="Hour" style={styles.grid}>
          {HOURS.map((hour) => (
            <View key={hour} style={styles.cell}>
              <Chip
                label={formatHour(hour)}
                selected={hour === selectedHour}
                onPress={() => update.mutate({ reminderHour: hour }, { onSuccess: closeSheet })}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', padding: spacing.xs },
}));
