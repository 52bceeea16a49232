import type { ReactNode } from 'react';

import type { MapFeatureKind } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { Sheet } from 'src/components/Sheet';
import { SwitchRow } from 'src/components/SwitchRow';
import { IconTile } from 'src/components/Tile';

import { FEATURE_KINDS, FEATURE_LABELS } from '../mapItems';
import { FEATURE_ICONS } from './MarkerIcons';

export type MapLayers = Record<MapFeatureKind, boolean>;

const LAYER_DESCRIPTIONS: Record<MapFeatureKind, string> = {
  berth: 'Shown close up, in terminal colors',
  anchorage: 'Where ships wait in Puget Sound',
  hall: 'Each local’s hall. Locations are approximate.',
};

interface LayersSheetProps {
  isVisible: boolean;
  layers: MapLayers;
  onChange: (layers: MapLayers) => void;
  onClose: () => void;
}

export function LayersSheet({ layers, onChange, ...sheetProps }: LayersSheetProps): ReactNode {
  return (
    <Sheet title="Layers" {...sheetProps}>
      <CardList>
        {FEATURE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            leading={<IconTile icon={FEATURE_ICONS[kind]} />}
            title={FEATURE_LABELS[kind].plural}
            subtitle={LAYER_DESCRIPTIONS[kind]}
            value={layers[kind]}
            onChange={(isShown) => onChange({ ...layers, [kind]: isShown })}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
