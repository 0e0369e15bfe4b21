// Defines `crypto.getRandomValues`, which `uuid` needs, so it must be the first import.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './src/app/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

// The name is the `moduleName` in ios/Authenticator/AppDelegate.swift.
AppRegistry.registerComponent('Authenticator', () => () => createElement(App, { services }));
