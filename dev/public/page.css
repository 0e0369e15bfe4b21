/* The page: the simulated screen, its safe area, and the frame and panel of a wide window. */

:root {
  color-scheme: light dark;
  --text: light-dark(#12141a, #f4f5f8);
  --secondary-text: light-dark(#50566a, #aab0be);
  --separator: light-dark(#c6c8d0, #44464f);
  --accent: light-dark(#0058d0, #6cb0ff);
  --danger: light-dark(#c9141f, #ff7078);
  --field: light-dark(#fff, #191b22);
  --screen-margin: 0px;
  --inset-top: 59px;
  --inset-bottom: 34px;
  --island-display: block;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  color: var(--text);
  font:
    14px/1.35 Inter,
    sans-serif;
}

#screen {
  position: relative;
  flex: 1;
  overflow: clip;
  background: light-dark(#f3f4f8, #0b0c10);
}

#app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

#loading {
  margin: auto;
  padding: 32px;
  color: var(--secondary-text);
  text-align: center;
}

#panel {
  display: none;
  flex: 0 1 280px;
  flex-direction: column;
  gap: 12px;
  max-height: 100%;
  overflow-y: auto;

  h1 {
    margin: 0;
    font-size: 20px;
  }

  p {
    margin: 0;
    color: var(--secondary-text);
  }

  label {
    display: grid;
    gap: 4px;
  }

  label:has([type='checkbox']) {
    display: flex;
    align-items: center;
  }

  .buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }
}

#panel :is(button, select),
.text-form :is(input, button) {
  box-sizing: border-box;
  min-width: 0;
  height: 32px;
  padding: 0 8px;
  border: 1px solid var(--separator);
  border-radius: 8px;
  background: var(--field);
  color: var(--text);
  font: inherit;
}

#panel button:active {
  opacity: 0.6;
}

.text-form {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: end;
  gap: 6px;

  label {
    display: grid;
    gap: 4px;
    text-align: start;
  }
}

/* A phone with a home button. */
@media (width < 700px) and (height <= 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
    --island-display: none;
  }
}

@media (width >= 700px) {
  /* A tablet. */
  :root.frameless {
    --inset-top: 24px;
    --inset-bottom: 20px;
    --island-display: none;
  }

  :root:not(.frameless) {
    --screen-margin: max(16px, round(down, (100dvh - 852px) / 2, 1px));

    body {
      align-items: center;
      justify-content: center;
      gap: 4vw;
      background: light-dark(#d9dce5, #262932);
    }

    #screen {
      flex: 0 0 393px;
      align-self: stretch;
      margin-block: var(--screen-margin);
      border-radius: 48px;
      box-shadow: 0 0 0 8px #000;
    }

    #panel {
      display: flex;
    }

    .camera .text-form {
      display: none;
    }
  }
}

:root.mac.mac {
  --inset-top: 0px;
  --inset-bottom: 0px;
}
