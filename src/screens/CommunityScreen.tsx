import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column } from 'src/components/Stack';
import { AnnouncementList } from 'src/features/announcements/components/AnnouncementList';
import { Discussion } from 'src/features/community/components/Discussion';
import { ContactList } from 'src/features/contacts/components/ContactList';
import { DocumentList } from 'src/features/documents/components/DocumentList';
import { spacing } from 'src/theme/tokens';

const SECTIONS = {
  posts: Discussion,
  announcements: AnnouncementList,
  rules: DocumentList,
  contacts: ContactList,
};

/** The narrowest window, at the default text size, in which "Announcements" fits. */
const MIN_WIDTH_FOR_FULL_LABELS = 375;

export function CommunityScreen(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('posts');
  const hasFullLabels = width / fontScale >= MIN_WIDTH_FOR_FULL_LABELS;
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
            { value: 'announcements', label: hasFullLabels ? 'Announcements' : 'News' },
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
