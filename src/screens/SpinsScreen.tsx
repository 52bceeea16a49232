import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SegmentedControl } from 'src/components/SegmentedControl';
import { ClerkPane } from 'src/features/spins/components/ClerkPane';
import { LiftListPane } from 'src/features/spins/components/LiftListPane';
import { MySpinPane } from 'src/features/spins/components/MySpinPane';
import { spacing } from 'src/theme/tokens';

const PANES = [
  { value: 'mySpin', label: 'My spin', Pane: MySpinPane },
  { value: 'liftList', label: 'Lift list', Pane: LiftListPane },
  { value: 'clerks', label: 'Clerks', Pane: ClerkPane },
];

export function SpinsScreen(): ReactNode {
  const [activePane, setActivePane] = useState('mySpin');

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label="Section"
          segments={PANES}
          value={activePane}
          onChange={(pane) => {
            Keyboard.dismiss();
            setActivePane(pane);
          }}
        />
      </View>
      {/* Hidden panes stay mounted, so they keep what was typed and found. */}
      {PANES.map(({ value, Pane }) => (
        <View key={value} style={value === activePane ? styles.pane : styles.hiddenPane}>
          <Pane />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  pane: { flex: 1 },
  hiddenPane: { display: 'none' },
});
