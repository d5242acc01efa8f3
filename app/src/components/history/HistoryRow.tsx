import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { formatDayHeading, formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { AppText, ListHeading, ListRow } from '../common';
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
  const { isWide } = useLayout();
  const { event, eventCount, calendarDate, isFirstOfDay } = entry;
  const documentLabel = showsDocumentName && event.documentId ? formatSubject(event) : undefined;
  const { icon, tone, phrase, details = [] } = describeEvent(event, documentLabel);
  const countedPhrase = eventCount > 1 ? `${phrase} ${formatCount(eventCount, 'time')}` : phrase;
  const time = (
    <AppText variant="caption" color="textSecondary">
      {formatTime(event.at, timeZone)}
    </AppText>
  );

  return (
    // A list without focusable content cannot be scrolled by keyboard.
    <View tabIndex={0}>
      {isFirstOfDay && <ListHeading title={formatDayHeading(calendarDate, timeZone)} />}
      <ListRow
        icon={icon}
        tone={tone}
        title={
          <>
            {getActorName(event)} <AppText>{countedPhrase}</AppText>
          </>
        }
        trailing={isWide && time}
      >
        {details.map((detail) => (
          <AppText key={detail} variant="small" color="textSecondary">
            {detail}
          </AppText>
        ))}
        {!isWide && time}
      </ListRow>
    </View>
  );
}
