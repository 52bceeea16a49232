import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, restartApp } from 'src/testing/renderApp';

const responses = {
  'GET /documents': [
    {
      id: 'document-1',
      kind: 'safety',
      title: 'Lashing',
      body: '# Gear\nWear gloves.\nWork in pairs.\n# Gangways\nWear a vest.',
      updatedAt: '2027-01-04T20:00:00Z',
    },
  ],
  'GET /contacts': [
    {
      id: 'contact-1',
      committee: 'Officers',
      role: 'President',
      name: 'Pat Sample',
      phone: '(253) 555-0110',
      email: null,
      sortOrder: 0,
    },
  ],
};

async function searchRules(searchText) {
  fireEvent.changeText(await screen.findByLabelText(/^Search rules/), searchText);
}

describe('Rules', () => {
  test('are searchable without signal, even if never opened before', async () => {
    const phone = await renderApp({ responses });
    await waitFor(async () =>
      expect(String(await phone.services.keyValueStorage.getAllKeys())).toMatch(/listDocuments/),
    );
    act(() => phone.setIsOnline(false));
    await restartApp(phone, 'rules');

    await searchRules('wear');

    expect(await screen.findByText('2 matches')).toBeOnTheScreen();
  });

  test('a result opens its document at that match', async () => {
    await renderApp({ path: 'rules', responses });
    await searchRules('wear');

    fireEvent.press(await screen.findByText('Wear a vest.'));

    expect(await screen.findByText('Match 2 of 2')).toBeOnTheScreen();
  });

  test('stepping back from the first match wraps to the last', async () => {
    await renderApp({ path: 'rules/document-1', responses });
    fireEvent.changeText(await screen.findByLabelText('Find in this document'), 'wear');
    await screen.findByText('Match 1 of 2');

    fireEvent.press(screen.getByRole('button', { name: 'Previous match' }));

    expect(screen.getByText('Match 2 of 2')).toBeOnTheScreen();
  });

  test('a search without results leads back to all documents', async () => {
    await renderApp({ path: 'rules', responses });
    await searchRules('zebra');

    fireEvent.press(await screen.findByRole('button', { name: 'Show all documents' }));

    expect(await screen.findByText('Updated Jan 4, 2027')).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  test('the call button dials the number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ path: 'contacts', responses });

    fireEvent.press(await screen.findByRole('button', { name: 'Call Pat Sample' }));

    expect(openUrl).toHaveBeenCalledWith('tel:2535550110');
  });

  test('a call that cannot start gives the number', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialer'));
    await renderApp({ path: 'contacts', responses });

    fireEvent.press(await screen.findByRole('button', { name: 'Call Pat Sample' }));

    expect(await screen.findByText(/The number is \(253\) 555-0110/)).toBeOnTheScreen();
  });
});
