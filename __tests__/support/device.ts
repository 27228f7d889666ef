import { startApp } from './testPhone';

/** A database with a plan in it, as an earlier run of the app left it. */
export function usedDatabase(options, live = () => {}) {
  const app = startApp(options);
  live(app);
  app.kill();
  return app.phone.database;
}

/** Runs the real `index.js` in a fresh module registry, as a new process does. */
export function bootDevice(options, beforeJavaScript = () => {}) {
  jest.resetModules();
  const doubles = require('./nativeDoubles').doubleNativeModules(options);
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const launch = jest.spyOn(require('../../src/services/core'), 'createCore');
  beforeJavaScript(doubles);
  require('../../index');
  const [name, getRoot] = register.mock.calls[0];
  const core = launch.mock.results[0].value;
  return {
    ...doubles,
    doubles,
    name,
    Root: getRoot(),
    core,
    state: core.store.getState,
  };
}

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
