import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';

const BENEFITS = [
  {
    icon: ShieldCheck,
    title: 'Only you can read it',
    subtitle: 'Shifts are encrypted on your phone. We can’t see your dates, jobs or pay.',
  },
  {
    icon: TabletSmartphone,
    title: 'On every phone you use',
    subtitle: 'Sign in, enter your passphrase, and your timebook is there.',
  },
  {
    icon: BadgeCheck,
    title: 'Always included',
    subtitle: 'Backup works with or without a plan.',
  },
];

export function BackupBenefits(): ReactNode {
  return (
    <Section title="How it works">
      <CardList>
        {BENEFITS.map(({ icon, ...text }) => (
          <ListRow key={text.title} leading={<Icon icon={icon} color="accent" />} {...text} />
        ))}
      </CardList>
    </Section>
  );
}
