import {
  Anchor,
  AudioLines,
  BadgeDollarSign,
  Bell,
  BookOpen,
  CalendarDays,
  CalendarRange,
  ClipboardList,
  Clock,
  Contact,
  FileUp,
  Flag,
  History,
  LayoutDashboard,
  ListOrdered,
  type LucideIcon,
  MapPin,
  Megaphone,
  NotebookPen,
  PartyPopper,
  Percent,
  Ship,
  Timer,
  UserCog,
} from 'lucide-react';

export interface NavigationItem {
  label: string;
  path: string;
  icon: LucideIcon;
  /** Active only on this exact path. */
  isExact?: boolean;
}

export const SITE_ITEMS: NavigationItem[] = [
  { label: 'Dispatch', path: '/my/dispatch', icon: ClipboardList },
  { label: 'Tapes', path: '/my/tapes', icon: AudioLines },
  { label: 'Spins', path: '/my/spins', icon: ListOrdered },
  { label: 'Ships', path: '/ships', icon: Ship },
  { label: 'Alerts', path: '/my/alerts', icon: Bell },
  { label: 'Timebook', path: '/my/timebook', icon: NotebookPen },
];

export const DESK_ITEM: NavigationItem = { label: 'Desk', path: '/desk', icon: LayoutDashboard };

export const DESK_GROUPS: { title?: string; items: NavigationItem[] }[] = [
  { items: [{ ...DESK_ITEM, label: 'Overview', isExact: true }] },
  {
    title: 'Publish',
    items: [
      { label: 'Boards', path: '/desk/boards', icon: ClipboardList },
      { label: 'Tapes', path: '/desk/tapes', icon: AudioLines },
      { label: 'Pick times', path: '/desk/pick-times', icon: Timer },
      { label: 'Uploads', path: '/desk/uploads', icon: FileUp },
    ],
  },
  {
    title: 'Notices',
    items: [
      { label: 'Alerts', path: '/desk/alerts', icon: Bell },
      { label: 'Announcements', path: '/desk/announcements', icon: Megaphone },
      { label: 'Documents', path: '/desk/documents', icon: BookOpen },
      { label: 'Contacts', path: '/desk/contacts', icon: Contact },
    ],
  },
  {
    title: 'Port',
    items: [
      { label: 'Ship calls', path: '/desk/ship-calls', icon: CalendarDays },
      { label: 'Ship profiles', path: '/desk/ship-profiles', icon: Ship },
      { label: 'Terminals', path: '/desk/terminals', icon: Anchor },
      { label: 'Map features', path: '/desk/map-features', icon: MapPin },
    ],
  },
  {
    title: 'Pay and times',
    items: [
      { label: 'Job codes', path: '/desk/job-codes', icon: BadgeDollarSign },
      { label: 'Shift premiums', path: '/desk/premiums', icon: Percent },
      { label: 'Holidays', path: '/desk/holidays', icon: PartyPopper },
      { label: 'Pay periods', path: '/desk/pay-periods', icon: CalendarRange },
      { label: 'Dispatch times', path: '/desk/dispatch-times', icon: Clock },
    ],
  },
  {
    title: 'People',
    items: [
      { label: 'Moderation', path: '/desk/moderation', icon: Flag },
      { label: 'Editors', path: '/desk/editors', icon: UserCog },
      { label: 'Audit log', path: '/desk/audit-log', icon: History },
    ],
  },
];
