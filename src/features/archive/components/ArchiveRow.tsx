import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ArchiveItem } from 'src/api/generated';
import { HighlightedText } from 'src/components/HighlightedText';
import { Icon } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { Touchable } from 'src/components/Touchable';
import { formatPlaybackTime } from 'src/features/tapes/tapeText';
import { spacing } from 'src/theme/tokens';
import { formatCount } from 'src/utils/text';

import { listExcerptSegments } from '../excerpts';

export function ArchiveRow({ item }: { item: ArchiveItem }): ReactNode {
  const navigation = useNavigation();
  const isTape = item.type === 'tape';
  const excerpts = item.excerpts.map(listExcerptSegments);
  const hasMatch = excerpts.flat().some((segment) => segment.isMatch);

  function openItem(): void {
    const startMs = (hasMatch && item.excerpts[0]?.startMs) || undefined;
    if (isTape) navigation.navigate('Tape', { tapeId: item.id, startMs });
    else navigation.navigate('Board', { boardId: item.id });
  }

  return (
    <Touchable onPress={openItem} style={styles.row}>
      <IconTile icon={isTape ? AudioLines : ClipboardList} color={isTape ? 'text' : 'accent'} />
      <Column fill>
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text variant="row">{`${item.session} ${item.kind} ${item.type}`}</Text>
          <Text variant="caption" color="textMuted" isTabular>
            {isTape
              ? formatPlaybackTime(item.durationMs ?? 0)
              : formatCount(item.headcount ?? 0, 'job')}
          </Text>
        </Row>
        {excerpts.slice(0, hasMatch ? undefined : 1).map((segments, index) => (
          <HighlightedText
            key={index}
            variant="caption"
            color="textMuted"
            numberOfLines={hasMatch ? undefined : 2}
            segments={segments}
            style={styles.excerpt}
          />
        ))}
      </Column>
      <Row style={styles.chevron}>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { columnGap: spacing.sm },
  excerpt: { marginTop: 2 },
  chevron: { height: 22, marginHorizontal: -spacing.xs },
});
