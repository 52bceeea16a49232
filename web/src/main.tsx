import './styles/index.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { createHttpClient } from 'src/services/httpClient';

import { ToastProvider } from './components/Toast';
import { restoreSession } from './features/auth/sessionThunks';
import { routes } from './routes';
import { createStore } from './store/createStore';
import { API_URL } from './utils/apiUrl';

const store = createStore(createHttpClient(API_URL));
store.dispatch(restoreSession());

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <Provider store={store}>
      <ToastProvider>
        <RouterProvider router={createBrowserRouter(routes)} />
      </ToastProvider>
    </Provider>
  </StrictMode>,
);
