import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Logo } from 'src/components/Logo';
import { ScrollContent } from 'src/components/ScrollContent';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { updatePreferences } from 'src/features/preferences/preferencesSlice';
import { useAppDispatch } from 'src/hooks/redux';
import { createStylesHook } from 'src/theme/theme';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';

export function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <Column align="center" justify="center" gap="sm" style={styles.brand}>
          <Logo size={88} />
          <Text role="heading" variant="figure">
            Tideflats
          </Text>
          <Text color="textMuted" align="center">
            Know the work on Tacoma’s docks before you leave the house.
          </Text>
        </Column>
        <CardList>
          <ListRow
            leading={<IconTile icon={ClipboardList} />}
            title="Boards, tapes and spins"
            subtitle="Live, with the pay on every job"
          />
          <ListRow
            leading={<IconTile icon={NotebookPen} />}
            title="Your timebook"
            subtitle="Works with no signal, backs up encrypted"
          />
          <ListRow
            leading={<IconTile icon={Ship} />}
            title="Ships"
            subtitle="Free, and no account needed"
          />
        </CardList>
        <Column gap="sm" style={styles.actions}>
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="outline"
            label="Continue as guest"
            onPress={() => dispatch(updatePreferences({ isBrowsingAsGuest: true }))}
          />
        </Column>
        <Text variant="caption" color="textMuted" align="center">
          {INDEPENDENCE_STATEMENT}
        </Text>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  brand: { flexGrow: 1, padding: spacing.xl },
  actions: { marginTop: spacing.md },
}));
