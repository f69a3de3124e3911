import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Takes the app's Android branches until mocks are restored. Returns the back button. */
export function asAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  return watchBackButton();
}

/** Returns a press of Android's back button, which says whether the app stayed open. */
export function watchBackButton() {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return function pressBack() {
    let isHandled;
    act(() => void (isHandled = handlers.some((handler) => handler())));
    return isHandled;
  };
}

/** Replaces WebSocket with one that goes nowhere. Returns the sockets that get opened. */
export function watchSockets() {
  const sockets = [];
  globalThis.WebSocket = class {
    constructor() {
      sockets.push(this);
    }
    send() {}
    close() {}
    hear(event, data) {
      this.onmessage({ data: JSON.stringify({ event, data }) });
    }
  };
  return sockets;
}
