import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column } from 'src/components/Stack';
import { AnnouncementList } from 'src/features/announcements/components/AnnouncementList';
import { Discussion } from 'src/features/community/components/Discussion';
import { ContactList } from 'src/features/contacts/components/ContactList';
import { DocumentList } from 'src/features/documents/components/DocumentList';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { spacing } from 'src/theme/tokens';

const SECTIONS = {
  posts: Discussion,
  announcements: AnnouncementList,
  rules: DocumentList,
  contacts: ContactList,
};

export function CommunityScreen(): ReactNode {
  const isNarrow = useIsNarrow();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('posts');
  const ActiveSection = SECTIONS[sectionName];

  return (
    <Column fill>
      <View style={styles.sectionPicker}>
        <SegmentedControl
          label="Section"
          value={sectionName}
          onChange={setSectionName}
          segments={[
            { value: 'posts', label: 'Posts' },
            { value: 'announcements', label: isNarrow ? 'News' : 'Announcements' },
            { value: 'rules', label: 'Rules' },
            { value: 'contacts', label: 'Contacts' },
          ]}
        />
      </View>
      <ActiveSection />
    </Column>
  );
}

const styles = StyleSheet.create({
  sectionPicker: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
