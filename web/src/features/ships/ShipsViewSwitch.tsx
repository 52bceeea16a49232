import { CalendarDays, List } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { SegmentedControl } from 'web/components/SegmentedControl';

const OPTIONS = [
  { value: '/ships', label: 'List', icon: List },
  { value: '/ships/calendar', label: 'Calendar', icon: CalendarDays },
] as const;

export function ShipsViewSwitch({ path }: { path: (typeof OPTIONS)[number]['value'] }): ReactNode {
  const navigate = useNavigate();
  return <SegmentedControl label="View" options={OPTIONS} value={path} onChange={navigate} />;
}
