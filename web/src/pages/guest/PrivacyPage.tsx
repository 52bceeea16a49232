import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useGetOperatorQuery } from 'src/api/generated';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';

// Every sentence here states what the code does. Update it with any change to what is stored or sent.
export function PrivacyPage(): ReactNode {
  const operatorQuery = useGetOperatorQuery();

  return (
    <Page title="Privacy" description="What Tideflats stores, and who can see it." isNarrow>
      <div className="prose">
        <p>
          {INDEPENDENCE_STATEMENT} It has no ads and no analytics, and it never asks for your
          location or your contacts. Looking at ships needs no account.
        </p>

        <h2>Your timebook</h2>
        <ul>
          <li>It stays on your phone until you turn on backup.</li>
          <li>
            Backup encrypts each shift and pay stub on the phone first. The server cannot read a
            date, job, hours, pay or note. It does see how many records you have, whether each is a
            shift or a pay stub, and when it was changed or deleted.
          </li>
          <li>
            Your passphrase is never sent. The server holds your key only in a form that the
            passphrase unlocks, so choose a long one. Nobody can recover it for you.
          </li>
          <li>
            This website decrypts the timebook in your browser and saves none of it. A CSV file that
            you export is not encrypted.
          </li>
        </ul>

        <h2>What the server stores about you</h2>
        <ul>
          <li>
            Your e-mail address, class, default shift, holiday pay and notification settings, and
            your work number and display name if you give them.
          </li>
          <li>
            Each signed-in device: the phone’s model, when it was last used, and its push token if
            you allow notifications. A device that is unused for 180 days is signed out.
          </li>
          <li>The name and public key of each passkey, and when your trial or plan ends.</li>
          <li>
            Your watch list, your posts, replies and photos, what you report and whom you block.
          </li>
          <li>For an editor, a log of the changes that they publish.</li>
        </ul>
        <p>
          The server’s request log records the kind of request, its result and its duration, with no
          e-mail address, IP address, work number or search. To limit abuse it counts requests under
          a keyed hash of the IP or e-mail address, for about a day at most.
        </p>

        <h2>Who sees what</h2>
        <ul>
          <li>
            Posts and replies show your display name to the workers of the class that you posted to,
            and to editors.
          </li>
          <li>
            Ship photos are public, without your name. Their location and other metadata are
            removed. Editors see the display name of whoever added a photo.
          </li>
          <li>
            Spin sheets, lift lists and clerk earnings are uploaded by editors, and can name people
            who have no account. Signed-in workers can look up a person in them, but cannot get a
            whole list.
          </li>
          <li>Nobody is told that they are on your watch list.</li>
        </ul>

        <h2>Other companies</h2>
        <ul>
          <li>A mail provider delivers your sign-in codes.</li>
          <li>
            Apple or Google delivers notifications, and so sees their text. Tideflats never sees
            your payment details.
          </li>
          <li>
            The app’s map is drawn by Google Maps, which sees your IP address and the area shown.
          </li>
          <li>
            After a crash, the reporting service Sentry gets the kind of error, where in the code it
            happened, and the phone’s model and system. It gets no shifts and no passphrase.
          </li>
        </ul>
        <p>
          This website loads nothing from anyone else and sets no cookies. It keeps your sign-in and
          your choice of theme in this browser, so sign out on a shared computer.
        </p>

        <h2>Deleting your account</h2>
        <p>
          Delete it in the app’s Settings, or on the <Link to="/my/account">Account page</Link>. You
          are signed out everywhere and your posts, replies and photos go at once. Everything else
          stored about you goes within 30 days. The lists that editors uploaded are not part of your
          account and stay, as does an editor’s log of changes, without their name.
        </p>

        <h2>Who runs Tideflats</h2>
        <QueryBoundary query={operatorQuery}>
          {({ name, email }) => (
            <p>
              This service is run by <strong>{name}</strong>, who can be reached at{' '}
              <a href={`mailto:${email}`}>{email}</a> with any question or request about your data.
            </p>
          )}
        </QueryBoundary>
      </div>
    </Page>
  );
}
