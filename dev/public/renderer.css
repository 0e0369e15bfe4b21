/* Removes differences between react-native-web and iOS. */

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
