import { format } from 'node:util';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

const messages: string[] = [];

export function captureConsole(): void {
  for (const method of CONSOLE_METHODS) {
    jest.spyOn(console, method).mockImplementation((...values: unknown[]) => {
      messages.push(`console.${method}: ${format(...values)}`);
    });
  }
}

/** Returns and clears the captured output, for a test that expects some. */
export function takeConsoleMessages(): string[] {
  return messages.splice(0);
}

/** React reports act warnings and render errors through the console only. */
export function throwIfConsoleWasUsed(): void {
  const output = takeConsoleMessages().join('\n\n');
  if (output !== '') throw new Error(`Expected no console output, received:\n${output}`);
}
