import type { ReactElement } from 'react';

export function StatusBar(): ReactElement {
  return (
    <div aria-hidden>
      <div className="status-bar">
        9:41
        <span>
          <svg viewBox="0 0 20 20" stroke="currentColor" strokeWidth="3" strokeLinecap="round">
            <path d="M3 15v-1.5M8 15v-4M13 15V8M18 15V5" />
          </svg>
          <svg
            viewBox="0 0 20 20"
            fill="none"
            stroke="currentColor"
            strokeWidth="2.4"
            strokeLinecap="round"
          >
            <path d="M2 8a11.5 11.5 0 0 1 16 0M5.5 11.7a6.5 6.5 0 0 1 9 0M10 15.3h0" />
          </svg>
          <svg viewBox="0 0 28 20" fill="currentColor" style={{ width: '1.6em' }}>
            <rect x="1" y="4" width="23" height="12" rx="4" fill="none" stroke="currentColor" />
            <rect x="3" y="6" width="19" height="8" rx="2" />
            <rect x="25.5" y="8" width="1.5" height="4" rx="1" />
          </svg>
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
