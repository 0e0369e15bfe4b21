import type { FakeServices } from '../test/fakes/createFakeServices';

declare global {
  interface Window {
    /** For browser tests and the console. Set just before the app first renders. */
    fakeServices: FakeServices;
  }
}
