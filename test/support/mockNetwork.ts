import {Socket} from 'node:net';

const GLOBAL_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/**
 * For each test of the file, replaces the network APIs with mocks that throw and connect
 * nowhere. Returns the names of those that the current test has called.
 */
export function mockNetwork() {
  const calledApiNames: string[] = [];
  const originalGlobals = Object.fromEntries(
    GLOBAL_API_NAMES.map(name => [name, Reflect.get(globalThis, name)]),
  );

  function createMock(apiName: string) {
    return jest.fn(() => {
      calledApiNames.push(apiName);
      throw new Error(`${apiName} must not be called`);
    });
  }

  beforeEach(() => {
    calledApiNames.length = 0;
    GLOBAL_API_NAMES.forEach(name =>
      Object.assign(globalThis, {[name]: createMock(name)}),
    );
    jest
      .spyOn(Socket.prototype, 'connect')
      .mockImplementation(createMock('Socket.connect'));
  });

  afterEach(() => {
    Object.assign(globalThis, originalGlobals);
    jest.mocked(Socket.prototype.connect).mockRestore();
  });

  return calledApiNames;
}
