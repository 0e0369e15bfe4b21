import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { RunningApp } from './launchApp';

/** Matches a code as the list and the detail show it. */
export const CODE_PATTERN = /\d{3} \d{3}/;

export function getButton(name: string | RegExp): ReactTestInstance {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): ReactTestInstance | null {
  return screen.queryByRole('button', { name });
}

export function queryHeading(name: string): ReactTestInstance | null {
  return screen.queryByRole('heading', { name });
}

/** Returns the main button of the row whose label starts with `name`. */
export function getRow(name: string): ReactTestInstance {
  return getButton(new RegExp(`^${name}, `));
}

/** Returns `GitHub (ann)` for each row, in the order of the tree. */
export function listRowTitles(view: RunningApp['view'] = screen): string[] {
  return view
    .queryAllByLabelText(/^Details of /)
    .map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).slice('Details of '.length),
    );
}

export function getFormValues(): Record<'name' | 'account' | 'secret', string> {
  return {
    name: screen.getByLabelText('Name').props.value,
    account: screen.getByLabelText('Account').props.value,
    secret: screen.getByLabelText('Secret').props.value,
  };
}

export function getDialogTitle({ dialogs }: RunningApp): string | undefined {
  return dialogs.openDialog.getValue()?.title;
}

export function listTexts(): unknown[] {
  return screen.getAllByText(/\S/).map(({ props }) => props.children);
}
