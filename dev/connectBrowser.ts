import { SECOND_MS } from '../src/core/time';
import type { KeyCommand } from '../src/services/userInput';
import type { FakeServices } from '../test/fakes/createFakeServices';
import { createCameraView } from './createCameraView';

const KEY_COMMANDS: Record<string, KeyCommand | undefined> = {
  KeyF: 'search',
  KeyN: 'addEntry',
  KeyL: 'lock',
  Comma: 'settings',
};

/** The browser may refuse either call. The simulated clipboard then works by itself. */
function connectClipboard({ clipboard }: FakeServices): void {
  const { writeExpiringText, readText } = clipboard;
  clipboard.writeExpiringText = async (text, expirySeconds) => {
    await writeExpiringText(text, expirySeconds);
    void navigator.clipboard.writeText(text).catch(() => undefined);
  };
  clipboard.readText = async () =>
    (await navigator.clipboard.readText().catch(() => '')) || readText();
}

function connectDisplay({ display }: FakeServices, screenElement: HTMLElement): void {
  const reduceMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

  function updateDisplay(): void {
    const { clientWidth: width, clientHeight: height } = screenElement;
    display.setWindowMetrics({ width, height });
    display.isReduceMotionEnabled.setValue(reduceMotionQuery.matches);
  }

  updateDisplay();
  window.addEventListener('resize', updateDisplay);
  reduceMotionQuery.addEventListener('change', updateDisplay);
}

/** Alt also acts as ⌘, because browsers reserve some of these shortcuts. */
function connectKeyCommands({ userInput }: FakeServices): void {
  function handleKeyDown(event: KeyboardEvent): void {
    const command = KEY_COMMANDS[event.code];
    // In a text input, Alt types characters such as `@`.
    const isAltCommand = event.altKey && !(event.target instanceof HTMLInputElement);
    if (command === undefined || !(event.metaKey || event.ctrlKey || isAltCommand)) return;
    event.preventDefault();
    userInput.sendKeyCommand(command);
  }

  // react-native-web stops the propagation of key events from a text input.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}

function connectActivity({ userInput }: FakeServices, screenElement: HTMLElement): void {
  let lastReportTime = -Infinity;

  function handleInput({ timeStamp }: Event): void {
    if (timeStamp - lastReportTime < SECOND_MS) return;
    lastReportTime = timeStamp;
    userInput.reportActivity();
  }

  for (const type of ['pointerdown', 'wheel', 'keydown']) {
    screenElement.addEventListener(type, handleInput, { capture: true, passive: true });
  }
}

/** Backs the fakes with the browser's clipboard, window and keyboard. */
export function connectBrowser(services: FakeServices, screenElement: HTMLElement): void {
  connectClipboard(services);
  connectDisplay(services, screenElement);
  connectKeyCommands(services);
  if (services.deviceInfo.isMac) connectActivity(services, screenElement);
  services.qrScanner.CameraView = createCameraView(services.qrScanner);
}
