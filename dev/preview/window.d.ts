import type { FamilySetup } from '../demo/FamilySetup';
import type { FakeServices } from '../fakes/fakeServices';

declare global {
  interface Window {
    /** Set by a device's page at launch, so that the side panel and browser tests can control it. */
    services: FakeServices;
    /** Set by a device's page at launch, so that browser tests can change the text size. */
    emulateFontScale(fontScale: number): void;
    /** Set by a browser test, in place of the demo family. */
    familySetup?: FamilySetup;
    /** Set by a browser test to configure the fakes before the app renders. */
    prepareServices?: (services: FakeServices) => void;
  }
}
