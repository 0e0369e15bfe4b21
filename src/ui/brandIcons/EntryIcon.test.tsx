import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { siGithub } from 'simple-icons';

import { EntryIcon } from './EntryIcon';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

test('draws the logo of a known issuer', () => {
  render(<EntryIcon name="Work" issuer="GitHub" size={44} />);

  expect(screen.UNSAFE_getByType(Path).props.d).toBe(siGithub.path);
});

test('shows the initial of an unknown service', () => {
  render(<EntryIcon name="Home server" issuer={null} size={44} />);

  expect(screen.getByText('H', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('hides the initial from VoiceOver', () => {
  render(<EntryIcon name="Home server" issuer={null} size={44} />);

  expect(screen.queryByText('H')).toBeNull();
});

test('excludes the initial from Dynamic Type', () => {
  render(<EntryIcon name="Home server" issuer={null} size={44} />);

  expect(screen.getByText('H', INCLUDE_HIDDEN)).toHaveProp('allowFontScaling', false);
});

test('outlines a white tile in the light color scheme', () => {
  render(<EntryIcon name="Unity" issuer={null} size={44} />);

  expect(screen.root).toHaveStyle({ borderWidth: StyleSheet.hairlineWidth });
});

test('removes the logo when a recycled row receives an unknown service', () => {
  render(<EntryIcon name="GitHub" issuer={null} size={44} />);

  screen.rerender(<EntryIcon name="Home server" issuer={null} size={44} />);

  expect(screen.UNSAFE_queryByType(Path)).toBeNull();
});
