import FileUp from 'lucide-react-native/icons/file-up';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { IconTile } from 'src/components/Tile';

export function PlanBenefits(): ReactNode {
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={InfinityIcon} />}
        title="Unlimited shifts"
        subtitle="A whole year of pay and lineup hours"
      />
      <ListRow
        leading={<IconTile icon={FileUp} />}
        title="Bring your old book"
        subtitle="Import past years and compare them"
      />
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title="Your shifts stay yours"
        subtitle="Read, edit, export and back them up, with or without a plan"
      />
    </CardList>
  );
}
