import { scrubEvent } from './crashReportScrubbing';

const stacktrace = { frames: [{ function: 'saveShift', lineno: 12 }] };

test('no free text of an event survives', () => {
  const event = scrubEvent({
    message: 'SECRET',
    request: { url: 'https://example.com/spins?number=SECRET', data: 'SECRET' },
    extra: { shift: 'SECRET' },
    user: { email: 'SECRET' },
    contexts: { state: { timebook: 'SECRET' }, device: { name: 'SECRET' } },
    breadcrumbs: [{ category: 'console', message: 'SECRET' }],
    exception: { values: [{ type: 'SyntaxError', value: 'Unexpected token SECRET', stacktrace }] },
  });

  expect(JSON.stringify(event)).not.toContain('SECRET');
});

test("an error's type and stack frames survive", () => {
  const event = scrubEvent({ exception: { values: [{ type: 'TypeError', stacktrace }] } });

  expect(event.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
