import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatDayHeading, formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { AppText, ListRow, SectionHeading } from '../common';
import { describeEvent } from './describeEvent';
import { formatSubject, getActorName } from './eventNames';
import type { HistoryEntry } from './historyEntries';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeZone: string;
  /** For lists that span several documents. */
  showsDocumentName?: boolean;
}

export function HistoryRow({ entry, timeZone, showsDocumentName }: HistoryRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { event, eventCount, calendarDate, isFirstOfDay } = entry;
  const documentLabel = showsDocumentName && event.documentId ? formatSubject(event) : undefined;
  const { icon, tone, phrase, details = [] } = describeEvent(event, documentLabel);
  const sentence = `${getActorName(event)} ${phrase}`;

  return (
    // A list without focusable content cannot be scrolled by keyboard.
    <View tabIndex={0} style={styles.entry}>
      {isFirstOfDay && <SectionHeading title={formatDayHeading(calendarDate, timeZone)} />}
      <ListRow
        icon={icon}
        tone={tone}
        title={eventCount > 1 ? `${sentence} ${formatCount(eventCount, 'time')}` : sentence}
      >
        {details.map((detail) => (
          <AppText key={detail} variant="small">
            {detail}
          </AppText>
        ))}
        <AppText variant="caption" color="textSecondary">
          {formatTime(event.at, timeZone)}
        </AppText>
      </ListRow>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  entry: { gap: spacing.sm },
}));
