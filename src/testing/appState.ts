import { AppState } from 'react-native';

/** Reports `state` to every listener that has subscribed to Jest's mock of `AppState`. */
export function setAppState(state: 'active' | 'background'): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
