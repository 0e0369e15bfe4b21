import { launchApp, type RunningApp } from './launchApp';
import { TWO_ENTRIES, TYPED_VALUES } from './testEntries';
import { fillManualForm, openDetail } from './userActions';

/** Launches an empty app and leaves Add Entry open with `TYPED_VALUES`. */
export async function launchWithDraft(): Promise<RunningApp> {
  const app = await launchApp();
  await fillManualForm(TYPED_VALUES.name, TYPED_VALUES.secret);
  return app;
}

/** Launches with `TWO_ENTRIES` and opens the detail of GitHub. */
export async function launchInDetail(): Promise<RunningApp> {
  const app = await launchApp({ entries: TWO_ENTRIES });
  await openDetail('GitHub');
  return app;
}
