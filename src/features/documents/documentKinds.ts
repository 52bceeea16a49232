import BookOpen from 'lucide-react-native/icons/book-open';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { DocumentKind } from 'src/api/generated';
import type { IconComponent } from 'src/components/Icon';

/** In display order. */
export const DOCUMENT_KINDS: Record<DocumentKind, { label: string; icon: IconComponent }> = {
  rule: { label: 'Working rules', icon: BookOpen },
  contract: { label: 'Contract references', icon: ScrollText },
  safety: { label: 'Safety code', icon: HardHat },
};
