import { AccessibilityInfo, AppState, Dimensions } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { device } from '../../modules/apple-services';
import type { Display, WindowMetrics } from '../services/display';
import type { Observable } from '../services/subscription';
import { createObservable } from './observable';
import { subscribeToSystemEvent } from './systemEvent';

function observeWindowMetrics(): Observable<WindowMetrics> {
  const windowMetrics = createObservable<WindowMetrics>(Dimensions.get('window'));
  Dimensions.addEventListener('change', (dimensions) => {
    if (!shallow(dimensions.window, windowMetrics.getValue())) {
      windowMetrics.setValue(dimensions.window);
    }
  });
  return windowMetrics;
}

function observeReduceMotion(): Observable<boolean> {
  const isEnabled = createObservable(false);
  AccessibilityInfo.addEventListener('reduceMotionChanged', isEnabled.setValue);
  void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled.setValue);
  return isEnabled;
}

function observeScreenCapture(): Observable<boolean> {
  const isCaptured = createObservable(false);
  function refreshValue(): void {
    void device.isScreenCaptured().then(isCaptured.setValue);
  }
  subscribeToSystemEvent('screenCaptureChange', refreshValue);
  // A recording can start while the app is suspended.
  AppState.addEventListener('change', refreshValue);
  refreshValue();
  return isCaptured;
}

export function createDisplay(): Display {
  return {
    windowMetrics: observeWindowMetrics(),
    isReduceMotionEnabled: observeReduceMotion(),
    isCaptured: observeScreenCapture(),
  };
}
