import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { DESK_GROUPS, type NavigationItem } from './navigation';

export function NavigationLinks({ items }: { items: NavigationItem[] }): ReactNode {
  return items.map(({ label, path, icon: Icon, isExact }) => (
    <NavLink key={path} className="nav-link" to={path} end={isExact}>
      <Icon size={18} />
      {label}
    </NavLink>
  ));
}

export function DeskNavigation(): ReactNode {
  return (
    <nav className="nav-list" aria-label="Editor’s desk">
      {DESK_GROUPS.map(({ title, items }) => (
        <div key={title ?? ''}>
          {title && <div className="nav-title">{title}</div>}
          <NavigationLinks items={items} />
        </div>
      ))}
    </nav>
  );
}
