import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { getContrastRatio } from '../../src/ui/contrast';

/** WCAG 2, success criterion 1.4.3. */
export const MIN_TEXT_CONTRAST = 4.5;

function isHostElement(element: ReactTestInstance): boolean {
  return typeof element.type === 'string';
}

/** Returns the opaque color behind the content of `element`. */
export function getBackgroundColor(element: ReactTestInstance | null): string {
  if (element === null) throw new Error('Expected an ancestor with an opaque backgroundColor');
  const color = isHostElement(element) && StyleSheet.flatten(element.props.style)?.backgroundColor;
  return typeof color === 'string' && color.startsWith('#')
    ? color
    : getBackgroundColor(element.parent);
}

/** Describes each visible text whose contrast with its background is too low. */
export function listLowContrastTexts(): string[] {
  return screen.getAllByText(/\S/).flatMap((text) => {
    const { color } = StyleSheet.flatten(text.props.style);
    const backgroundColor = getBackgroundColor(text);
    if (getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST) return [];
    return [`"${text.props.children}": ${color} on ${backgroundColor}`];
  });
}

export interface Control {
  role: string | undefined;
  label: string | undefined;
}

/** Lists the elements that accept a press, text or a toggle. */
export function listControls(): Control[] {
  return screen.root.findAll(isControl).map(({ type, props }) => ({
    // iOS gives a text input its role.
    role:
      props.role ??
      props.accessibilityRole ??
      (String(type) === 'TextInput' ? 'textbox' : undefined),
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
}

function isControl(element: ReactTestInstance): boolean {
  const { type, props } = element;
  return (
    isHostElement(element) &&
    (props.onClick !== undefined || /TextInput|Switch|Button/.test(String(type)))
  );
}

/** Returns the label of the text input that is nearest to `element` in the tree. */
export function getFieldLabelOf(element: ReactTestInstance): string | undefined {
  const [input] = element.findAll(({ type }) => String(type) === 'TextInput');
  if (input !== undefined) return input.props['aria-label'];
  return element.parent === null ? undefined : getFieldLabelOf(element.parent);
}
