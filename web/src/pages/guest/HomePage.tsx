import { AudioLines, Bell, ClipboardList, ListOrdered, NotebookPen, Ship } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { groupVesselsByDay } from 'src/features/ships/vesselList';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';
import { LinkButton } from 'web/components/Button';
import { selectIsSignedIn } from 'web/features/auth/sessionSlice';
import { FeedPill } from 'web/features/ships/FeedPill';
import { HarborDrawing } from 'web/features/ships/HarborDrawing';
import { useVesselsQuery } from 'web/features/ships/useVesselsQuery';
import { VesselRows } from 'web/features/ships/VesselRows';
import { useAppSelector } from 'web/hooks/redux';
import { useToday } from 'web/hooks/useNow';

const PREVIEW_SHIP_COUNT = 3;

const FEATURES = [
  {
    icon: ClipboardList,
    title: 'Live boards',
    text: 'Day and night boards the moment they post, with the pay worked out for every job.',
  },
  {
    icon: ListOrdered,
    title: 'Your spins',
    text: 'Save your number once and see your place on the lists for the week ahead.',
  },
  {
    icon: AudioLines,
    title: 'Tapes',
    text: 'Play the early and final hotline recordings, or read them when you can’t listen.',
  },
  {
    icon: Ship,
    title: 'Ships',
    text: 'What is inbound, at berth and due this month. Free, and no account needed.',
  },
  {
    icon: NotebookPen,
    title: 'Timebook',
    text: 'Shifts, pay weeks and your hours toward 800 and 1,300. The first 14 shifts are free.',
  },
  {
    icon: Bell,
    title: 'Alerts',
    text: 'Gate alerts, closures, hoot notices and low tides, pushed to your phone.',
  },
];

export function HomePage(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <div className="page home">
      <title>Tideflats · Tacoma longshore dispatch, ships and timebook</title>
      <section className="hero">
        <div className="stack hero-text">
          <h1>
            Know the work <span className="accent">before you drive in.</span>
          </h1>
          <p className="muted">
            Tideflats is the phone app for Tacoma’s longshore workers: boards, spins, ships and your
            timebook. The same account works here.
          </p>
          <div className="row">
            <LinkButton variant="primary" to="/my/dispatch">
              {isSignedIn ? 'Open Dispatch' : 'Sign in to see the board'}
            </LinkButton>
            <LinkButton icon={Ship} to="/ships">
              See the ships
            </LinkButton>
          </div>
        </div>
        <HarborCard />
      </section>
      <section className="tiles features" aria-label="What it does">
        {FEATURES.map(({ icon: Icon, title, text }) => (
          <div key={title} className="card feature">
            <span className="tile">
              <Icon size={20} />
            </span>
            <div>
              <h2>{title}</h2>
              <p className="muted">{text}</p>
            </div>
          </div>
        ))}
      </section>
      <section className="halves promises">
        <div>
          <h2 className="value">Independent</h2>
          <p className="muted">
            {INDEPENDENCE_STATEMENT} Editors post the boards and lists, and pay is an estimate. The
            hall has the last word.
          </p>
        </div>
        <div>
          <h2 className="value">Your hours are yours</h2>
          <p className="muted">
            Your timebook is encrypted on your phone before it is backed up, and only you have the
            passphrase. <Link to="/privacy">See what is stored</Link>.
          </p>
        </div>
      </section>
    </div>
  );
}

/** The drawing stands alone while the ships load, and if they cannot be loaded. */
function HarborCard(): ReactNode {
  const today = useToday();
  const { currentData } = useVesselsQuery();
  const vessels = groupVesselsByDay(currentData?.vessels ?? [], today).flatMap(
    (day) => day.vessels,
  );

  return (
    <div className="card list harbor-card">
      <HarborDrawing />
      {currentData && vessels.length > 0 && (
        <>
          <div className="row spread harbor-heading">
            <h2>On the water</h2>
            <FeedPill lastMessageAt={currentData.lastFeedMessageAt} />
          </div>
          <VesselRows vessels={vessels.slice(0, PREVIEW_SHIP_COUNT)} />
        </>
      )}
    </div>
  );
}
