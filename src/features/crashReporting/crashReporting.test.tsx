import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';

import { startCrashReporter } from 'src/services/adapters/crashReporter';
import { scrubEvent } from 'src/services/crashReportScrubbing';

import { ErrorBoundary } from './ErrorBoundary';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('Sentry does not start without a DSN', () => {
  startCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('Sentry starts with the scrubber and without breadcrumbs', () => {
  startCrashReporter('https://key@sentry.invalid/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
  );
});

test('a render error is reported and shows the error screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const error = new Error('render failed');
  const captureException = jest.fn();
  function FailingScreen() {
    throw error;
  }

  render(
    <ErrorBoundary crashReporter={{ captureException }}>
      <FailingScreen />
    </ErrorBoundary>,
  );

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(captureException).toHaveBeenCalledWith(error);
});
