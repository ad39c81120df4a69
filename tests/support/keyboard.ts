import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

const emitter = new EventEmitter().setMaxListeners(0);

export const keyboardEventsMock = {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};

export function showKeyboard(height) {
  return act(async () => {
    emitter.emit('keyboardWillShow', { height });
    emitter.emit('keyboardDidShow', { height });
  });
}

export function startHidingKeyboard() {
  return act(async () => emitter.emit('keyboardWillHide', { height: 0 }));
}
