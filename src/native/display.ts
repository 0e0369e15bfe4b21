import { AccessibilityInfo, AppState, Dimensions } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { device } from '../../modules/apple-services';
import type { Display, WindowMetrics } from '../services/display';
import type { Observable } from '../services/subscription';
import { createObservable } from './observable';
import { subscribeToSystemEvent } from './systemEvent';

/**
 * The size comes from the module. `Dimensions` observes only the window that was key when it
 * started, which can be none, and then misses every resize in Split View and on a Mac.
 */
function observeWindowMetrics(): Observable<WindowMetrics> {
  const { width, height, fontScale } = Dimensions.get('window');
  const windowMetrics = createObservable<WindowMetrics>({ width, height, fontScale });

  function updateMetrics(changes: Partial<WindowMetrics> | undefined): void {
    const nextMetrics = { ...windowMetrics.getValue(), ...changes };
    if (!shallow(nextMetrics, windowMetrics.getValue())) windowMetrics.setValue(nextMetrics);
  }
  function refreshSize(): void {
    void device.getWindowSize().then(updateMetrics);
  }

  Dimensions.addEventListener('change', (dimensions) =>
    updateMetrics({ fontScale: dimensions.window.fontScale }),
  );
  subscribeToSystemEvent('windowSizeChange', refreshSize);
  refreshSize();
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
