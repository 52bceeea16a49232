import { CircleUser, Menu, Moon, Sun } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, type Location, useLocation } from 'react-router';

import { IconButton, LinkButton } from 'web/components/Button';
import { Dialog } from 'web/components/Dialog';
import { Logo } from 'web/components/Logo';
import { useColorScheme } from 'web/hooks/useColorScheme';

import { DESK_ITEM, SITE_ITEMS } from './navigation';
import { DeskNavigation, NavigationLinks } from './NavigationLinks';

const ACCOUNT_ITEM = { label: 'Account', path: '/my/account', icon: CircleUser };

interface SiteHeaderProps {
  isSignedIn: boolean;
  isEditor: boolean;
}

export function SiteHeader({ isSignedIn, isEditor }: SiteHeaderProps): ReactNode {
  const { scheme, toggleScheme } = useColorScheme();
  // The menu belongs to the location where it was opened, so any navigation closes it. Going back
  // restores that location's key, but not its object.
  const location = useLocation();
  const [menuLocation, setMenuLocation] = useState<Location>();

  return (
    <header className="site-header">
      <span className="narrow-only">
        <IconButton icon={Menu} label="Menu" onClick={() => setMenuLocation(location)} />
      </span>
      <Link className="brand" to="/">
        <Logo size={32} />
        Tideflats
      </Link>
      <nav className="site-nav wide-only" aria-label="Main">
        <NavigationLinks items={isEditor ? [...SITE_ITEMS, DESK_ITEM] : SITE_ITEMS} />
      </nav>
      <span className="grow" />
      <IconButton
        icon={scheme === 'dark' ? Sun : Moon}
        label={scheme === 'dark' ? 'Switch to the light theme' : 'Switch to the dark theme'}
        onClick={toggleScheme}
      />
      <span className="wide-only">
        {isSignedIn ? (
          <NavigationLinks items={[ACCOUNT_ITEM]} />
        ) : (
          <LinkButton variant="tinted" to="/my/dispatch">
            Sign in
          </LinkButton>
        )}
      </span>
      {menuLocation === location && (
        <Dialog title="Tideflats" size="drawer" onClose={() => setMenuLocation(undefined)}>
          <nav className="nav-list" aria-label="Main">
            <NavigationLinks
              items={[
                ...SITE_ITEMS,
                { ...ACCOUNT_ITEM, label: isSignedIn ? 'Account' : 'Sign in' },
              ]}
            />
          </nav>
          {isEditor && (
            <div>
              <div className="nav-title">Desk</div>
              <DeskNavigation />
            </div>
          )}
        </Dialog>
      )}
    </header>
  );
}
