/*
 * Removes differences between react-native-web and iOS. No selector uses `:has()`, with which
 * Chromium restyles the whole app whenever a row changes.
 */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/inter.woff2');
}

/* The first family in react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('/inter.woff2');
}

@font-face {
  font-family: Menlo;
  src:
    local('Menlo Regular'), local('DejaVu Sans Mono'), local('Liberation Mono'), local('Consolas');
}

#app {
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  /* Inter is wider than the system font. */
  letter-spacing: -0.011em;
  user-select: none;
}

#app * {
  scrollbar-width: none;
}

#app :is(input, textarea) {
  outline: none;
}

/* react-native-web draws a Material switch: a track, a thumb and an invisible input. */
#app [style='height: 20px; width: 40px;'] {
  width: 51px !important;
  height: 31px !important;

  > div {
    display: none;
  }
}

#app input[role='switch'] {
  appearance: none;
  border-radius: 16px;
  background: light-dark(#e3e3e6, #39393d);

  &::before {
    content: '';
    position: absolute;
    top: 2px;
    left: 2px;
    width: 27px;
    height: 27px;
    border-radius: 50%;
    background: #fff;
    box-shadow: 0 2px 4px #0003;
  }

  &:checked {
    background: #34c759;

    &::before {
      left: 22px;
    }
  }

  &:focus-visible {
    outline: 2px solid var(--accent);
  }
}

/* React Navigation's default fonts. */
#app [style*='system-ui'] {
  font-family: Inter, sans-serif !important;
}

/* Navigators hide a screen with `display: none`, in which FlashList mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the window's insets from this element's padding. */
body > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--screen-margin) + var(--inset-top)) !important;
  padding-bottom: calc(var(--screen-margin) + var(--inset-bottom)) !important;
}

/* Gives React Navigation's web header, 64 points plus a top inset, the look of the iOS one. */
#app
  :is(
    [style='height: 64px;'],
    [style='height: 84px;'],
    [style='height: 88px;'],
    [style='height: 123px;']
  ) {
  height: calc(var(--inset-top) + 44px) !important;

  > :last-child {
    padding-inline: 8px;
  }

  [aria-label$='back'] {
    align-items: center;
    gap: 3px;
    min-height: 44px;
    margin: 0;
    padding-inline: 10px;
    color: light-dark(#2453e6, #7fa0ff);
    font: 17px Inter;

    > * {
      display: none;
    }

    &::before {
      content: '';
      width: 10px;
      height: 10px;
      border: solid;
      border-width: 0 0 2.5px 2.5px;
      border-radius: 2px;
      rotate: 45deg;
    }
  }

  [aria-label^='Codes, ']::after {
    content: 'Codes';
  }
}
