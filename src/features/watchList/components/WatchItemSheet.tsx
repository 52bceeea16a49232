import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WatchItem } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { Sheet } from 'src/components/Sheet';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { SpinTable } from 'src/features/spins/components/SpinTable';
import { findBestSpin, getSpinWeek } from 'src/features/spins/spinWeek';
import type { PlainDate } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

interface WatchItemSheetProps {
  item: WatchItem;
  today: PlainDate;
  onRename: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function WatchItemSheet(props: WatchItemSheetProps): ReactNode {
  const { item, today, onRename, onRemove, onClose } = props;
  const week = getSpinWeek(item.days, today);

  return (
    <Sheet title={item.label} isVisible onClose={onClose}>
      <Text color="textMuted">{joinDetails(`Work number ${item.workNumber}`, item.name)}</Text>
      <SpinTable title="From today" days={week} bestSpin={findBestSpin(week)} />
      <Row gap="sm" wrap>
        <Button
          variant="outline"
          icon={Pencil}
          label="Rename"
          onPress={onRename}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon={Trash}
          label="Remove"
          onPress={onRemove}
          style={styles.button}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
