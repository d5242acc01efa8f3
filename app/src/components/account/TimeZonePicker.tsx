import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { getDeviceTimeZone } from '../../utils/deviceTimeZone';
import { findTimeZone, searchTimeZones } from '../../utils/timeZones';
import { Badge, EmptyState, OptionRow, SearchBar } from '../common';

/** Fixed, so that the search field does not move as the results narrow. */
const LIST_HEIGHT = 420;

interface TimeZonePickerProps {
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZonePicker({ value, onChange }: TimeZonePickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const selectedOption = findTimeZone(value);
  const deviceOption = findTimeZone(deviceTimeZone);

  return (
    <>
      <SearchBar label="Search by city or country" value={query} onChangeText={setQuery} />
      <FlatList
        role="radiogroup"
        aria-label="Time zones"
        data={searchTimeZones(query, [value, deviceTimeZone])}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <OptionRow
            label={item.city}
            description={item.description}
            trailing={item === deviceOption && <Badge label="This device" tone="info" />}
            selected={item === selectedOption}
            onPress={() => onChange(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title="No time zone found"
            hint="Try your country or the nearest large city."
          />
        }
      />
    </>
  );
}

const createStyles = defineStyles(() => ({
  list: { height: LIST_HEIGHT },
}));
