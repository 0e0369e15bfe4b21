/* What iOS draws: the status bar, dialogs, the privacy blur and the camera. */

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding-inline: calc(var(--inset-top) * 0.85 - 6px) calc(var(--inset-top) * 0.5);
  overflow: hidden;
  font-size: clamp(12px, var(--inset-top) * 0.3, 17px);
  font-weight: 600;
  pointer-events: none;

  span {
    display: flex;
    gap: 0.3em;
  }

  svg {
    width: 1.15em;
    height: 1.15em;
  }

  &::after {
    content: '';
    position: absolute;
    inset: 11px calc(50% - 62px);
    display: var(--island-display);
    border-radius: 20px;
    background: #000;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 69px) 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.backdrop {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: var(--inset-top) 8px max(8px, var(--inset-bottom));
  background: light-dark(#0003, #0008);

  &.blur {
    backdrop-filter: blur(24px);
  }

  &:has(.sheet) {
    justify-content: end;
  }
}

.dialog {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 270px;
  overflow-y: auto;
  outline: none;
  text-align: center;

  &.sheet {
    width: min(100%, 400px);
  }

  section {
    flex: none;
    overflow: hidden;
    border-radius: 14px;
    background: light-dark(#f2f2f4, #2a2a2d);
  }

  header {
    display: grid;
    gap: 4px;
    padding: 18px 16px;
    overflow-wrap: anywhere;
    font-size: 13px;
    white-space: pre-line;
  }

  h2 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    margin: 0;
  }

  .text-form {
    margin-top: 8px;
  }

  &.sheet h2 {
    color: var(--secondary-text);
    font-size: 13px;
  }

  .actions {
    display: grid;
  }

  /* An alert puts two buttons side by side, with the cancel button first. */
  &.alert .actions:has(> :nth-child(2):last-child) {
    grid-template-columns: 1fr 1fr;

    > :last-child {
      order: -1;
      border-right: 1px solid var(--separator);
    }
  }

  .action {
    min-height: 44px;
    padding: 8px;
    border: 0;
    background: none;
    color: var(--accent);
    font: inherit;
    font-size: 17px;

    &:active {
      background: #8883;
    }
  }

  .actions .action {
    border-top: 1px solid var(--separator);
  }

  &.sheet .action {
    width: 100%;
    min-height: 56px;
    font-size: 19px;
  }

  .action.cancel {
    font-weight: 600;
  }

  .action.destructive {
    color: var(--danger);
  }
}

.camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(ellipse at center, #3a4152, #14161c);

  .text-form {
    position: absolute;
    inset: 12px 12px auto;
    color: #f4f5f8;
    font-size: 13px;
  }
}
