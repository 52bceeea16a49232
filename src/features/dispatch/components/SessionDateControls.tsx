import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DispatchSession } from 'src/api/generated';
import { DateStepper } from 'src/components/DatePicker';
import { type Segment, SegmentedControl } from 'src/components/SegmentedControl';
import { Row } from 'src/components/Stack';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import type { PlainDate } from 'src/utils/plainDate';

const SESSION_SEGMENTS: Segment<DispatchSession>[] = [
  { value: 'Day', label: 'Day', icon: Sun },
  { value: 'Night', label: 'Night', icon: Moon },
];
const TEXT_SEGMENTS = SESSION_SEGMENTS.map(({ value, label }) => ({ value, label }));

interface SessionDateControlsProps {
  session: DispatchSession;
  date: PlainDate;
  maxDate?: PlainDate;
  onChangeSession: (session: DispatchSession) => void;
  onChangeDate: (date: PlainDate) => void;
}

export function SessionDateControls({
  session,
  date,
  maxDate,
  onChangeSession,
  onChangeDate,
}: SessionDateControlsProps): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <Row gap="sm" wrap>
      <View style={styles.sessions}>
        <SegmentedControl
          label="Session"
          segments={isNarrow ? TEXT_SEGMENTS : SESSION_SEGMENTS}
          value={session}
          onChange={onChangeSession}
        />
      </View>
      <View style={styles.date}>
        <DateStepper value={date} maxDate={maxDate} onChange={onChangeDate} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ sessions: { flexGrow: 100 }, date: { flexGrow: 1 } });
